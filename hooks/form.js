import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from './errors';
import { useConfirmation, useErrorSnackbar } from './feedback';

/**
 * A react-hook-form form whose `submit` runs `onSubmit(values)` as a mutation. A failure keeps the
 * typed values, and is shown at the field that it names or else returned as `submitError`.
 *
 * @param {object} options Other options pass through to `useForm`.
 * @param {Record<string, string>} [options.errorFields] The field name for an error code or for a
 *   request property that the form names differently.
 */
export function useApiForm({ onSubmit, onSuccess, errorFields = {}, ...options }) {
  const getErrorMessage = useErrorMessage();
  const form = useForm(options);
  const mutation = useMutation({ mutationFn: (values) => onSubmit(values) });
  const { isSubmitting, isDirty } = form.formState;
  const showError = useErrorSnackbar();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function getErrorField(error) {
    const name = errorFields[error.code] ?? errorFields[error.field] ?? error.field;
    return name in form.getValues() ? name : null;
  }

  async function submitValues(values) {
    let result;
    try {
      result = await mutation.mutateAsync(values);
    } catch (error) {
      const name = getErrorField(error);
      // The user can leave during a slow request, and must still learn that it failed.
      if (!isMounted.current) showError(error);
      else if (name)
        form.setError(name, { message: getErrorMessage(error) }, { shouldFocus: true });
      return;
    }
    form.reset(values);
    onSuccess?.(result, values);
  }

  return {
    ...form,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
    submitError: mutation.error && !getErrorField(mutation.error) ? mutation.error : null,
    submit: () => (isSubmitting ? undefined : form.handleSubmit(submitValues)()),
  };
}

/** Returns `confirmDiscard()`, which resolves to true when the user gives up typed values. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before a back button or gesture leaves the screen while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
