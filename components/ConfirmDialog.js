import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import { SurfaceContext } from '../contexts/ThemeContext';
import { Button } from './Button';
import { Text } from './Text';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        <SurfaceContext value="card">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="paragraph" tone="secondary" style={styles.message}>
            {message}
          </Text>
          <Button
            title={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            title={cancelLabel ?? t('common:action.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </SurfaceContext>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: RADIUS.sheet,
  },
  // Dialog gives its first child a top margin, which the content padding replaces.
  body: { marginTop: 0 },
  content: { gap: SPACING.sm, padding: SPACING.xxl },
  message: { marginBottom: SPACING.md },
});
