import { IconTile } from '..';

const APPEARANCES = {
  entry: { icon: 'log-in-outline', tone: 'success' },
  exit: { icon: 'log-out-outline', tone: 'accent' },
};

/** `isCounted` is false for a rejected or voided record, which is drawn in grey. */
export function RecordTypeIcon({ type, isCounted = true, ...props }) {
  const { icon, tone } = APPEARANCES[type];
  return <IconTile icon={icon} tone={isCounted ? tone : 'neutral'} {...props} />;
}
