import { use, useCallback } from 'react';

import { FeedbackContext } from '../contexts/FeedbackProvider';
import { useErrorMessage } from './errors';
import { useRuntime } from './runtime';

/** Returns `showSnackbar(message, action?)`, where `action` is `{ label, onPress }`. */
export function useSnackbar() {
  return use(FeedbackContext).showSnackbar;
}

/** Returns `showError(error)`, for a failed action that has no form to show the error in. */
export function useErrorSnackbar() {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showSnackbar(getErrorMessage(error)),
    [showSnackbar, getErrorMessage],
  );
}

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })`,
 * which resolves to the user's answer.
 */
export function useConfirmation() {
  return use(FeedbackContext).requestConfirmation;
}

/** Returns `onSelect` preceded by the haptic feedback of a changed selection. */
export function useSelectionFeedback(onSelect) {
  const { haptics } = useRuntime().adapters;
  return (...args) => {
    haptics.notifySelection();
    onSelect(...args);
  };
}
