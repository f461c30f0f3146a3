import { ListRow } from '..';
import { useFormat } from '../../hooks/format';
import { useChangeText } from './useChangeText';

const APPEARANCES = {
  add: { icon: 'add', tone: 'success' },
  change_time: { icon: 'time-outline', tone: 'accent' },
  change_type: { icon: 'swap-horizontal', tone: 'accent' },
  void: { icon: 'close', tone: 'error' },
  accept: { icon: 'checkmark', tone: 'success' },
};

/** A list row for the API's ChangeSummary. */
export function ChangeRow({ summary, onPress }) {
  const getChangeText = useChangeText();
  const { formatDate, joinDetails } = useFormat();
  return (
    <ListRow
      {...APPEARANCES[summary.change.kind]}
      title={getChangeText(summary)}
      subtitle={joinDetails(formatDate(summary.scannedAt, 'weekdayShort'), summary.siteName)}
      onPress={onPress}
    />
  );
}
