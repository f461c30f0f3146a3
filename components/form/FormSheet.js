import { useDiscardConfirmation } from '../../hooks/form';
import { Sheet } from '../Sheet';
import { SubmitButton } from './SubmitButton';

/** A sheet around a `useApiForm` form, which asks before it discards typed text. */
export function FormSheet({ form, title, submitProps, onClose, children }) {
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
