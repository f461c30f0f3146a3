import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';

/** Submits a `useApiForm` form, below the error that belongs to no field. */
export function SubmitButton({ form, ...props }) {
  return (
    <>
      <ErrorBanner error={form.submitError} />
      <Button isLoading={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
