import { Sheet, SubmitButton } from '..';
import { useDiscardConfirmation } from '../../hooks/form';

/** A sheet around a `useApiForm` form, which asks before it discards typed text. */
export function PersonFormSheet({ form, title, submitProps, onClose, children }) {
  const confirmDiscard = useDiscardConfirmation();

  async function closeSheet() {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={closeSheet}
      title={title}
      footer={<SubmitButton form={form} {...submitProps} />}
    >
      {children}
    </Sheet>
  );
}
