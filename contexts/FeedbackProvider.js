import { createContext, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { ConfirmDialog } from '../components/ConfirmDialog';
import { ModalBackground } from '../components/ModalBackground';
import { RADIUS, SIZE, SPACING } from '../constants/layout';

const SNACKBAR_DURATION_MS = 4000;

export const FeedbackContext = createContext(null);

/** Holds the app's one snackbar and one confirmation dialog, above every screen and sheet. */
export function FeedbackProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [reservation, setReservation] = useState(null);

  const feedback = useMemo(
    () => ({
      showSnackbar(message, action) {
        // The keyboard would cover the snackbar.
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(message);
        // A new key restarts the timeout when one message replaces another.
        setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message, action }));
      },
      /** Keeps the snackbar `height` above the safe area, until the returned function is called. */
      reserveBottomSpace(height) {
        const newReservation = { height };
        setReservation(newReservation);
        return () => setReservation((current) => (current === newReservation ? null : current));
      },
      requestConfirmation(options) {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ options, resolve }));
      },
    }),
    [],
  );

  function answerConfirmation(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <ModalBackground isCovered={confirmation !== null}>{children}</ModalBackground>
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          duration={SNACKBAR_DURATION_MS}
          action={snackbar.action}
          onDismiss={() => setSnackbar(null)}
          wrapperStyle={[styles.snackbarWrapper, { bottom: reservation?.height ?? SIZE.tabBar }]}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
      {confirmation && <ConfirmDialog {...confirmation.options} onAnswer={answerConfirmation} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  snackbarWrapper: { maxWidth: SIZE.contentMaxWidth, alignSelf: 'center' },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.input },
});
