import { EmptyState, Sheet } from '..';
import { useAnnouncement } from '../../hooks/announcement';
import { ActionButtons } from './ActionButtons';
import { useFailureView } from './useFailureView';

/** Explains an attempt that saved nothing. */
export function FailureSheet({ failure, flow, onClose }) {
  const { icon, tone, title, message, actions } = useFailureView({ failure, flow, onClose });
  useAnnouncement(title);
  return (
    <Sheet isVisible onClose={onClose} footer={<ActionButtons actions={actions} />}>
      <EmptyState icon={icon} tone={tone} title={title} message={message} />
    </Sheet>
  );
}
