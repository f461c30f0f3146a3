import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, CheckMark, ListRow } from '..';
import { useFormat } from '../../hooks/format';
import { useToday } from '../../hooks/runtime';
import { getLocalDate } from '../../utils/timestamp';

/** A row for the API's Presence. With `onToggle` it is a roll call's checkbox. */
export function PresenceRow({ presence, hasSiteName, isChecked, onToggle }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRecentDateTime, formatTime, joinDetails } = useFormat();
  const today = useToday();
  const { person, siteName, enteredAt } = presence;
  const formatEntryTime = getLocalDate(enteredAt) === today ? formatTime : formatRecentDateTime;
  const actionProps = onToggle
    ? {
        role: 'checkbox',
        'aria-checked': isChecked,
        trailing: <CheckMark isChecked={isChecked} />,
        onPress: onToggle,
      }
    : { onPress: () => router.push(`/admin/person/${person.id}`) };
  return (
    <ListRow
      leading={<Avatar name={person.fullName} tone={isChecked ? 'success' : 'accent'} />}
      title={person.fullName}
      titleTone={isChecked ? 'secondary' : 'primary'}
      subtitle={joinDetails(
        hasSiteName && siteName,
        t('overview:presence.since', { time: formatEntryTime(enteredAt) }),
      )}
      hasChevron={false}
      {...actionProps}
    />
  );
}
