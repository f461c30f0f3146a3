import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

/** An OptionList in a sheet that closes on a choice. */
export function OptionSheet({ isVisible, onClose, title, onChange, ...props }) {
  function selectOption(value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <OptionList onChange={selectOption} {...props} />
    </Sheet>
  );
}
