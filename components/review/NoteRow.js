import { Avatar, ListRow, Text } from '..';
import { useFormat } from '../../hooks/format';

/** Who did something and when, above what they wrote. `at` is an RFC 3339 timestamp. */
export function NoteRow({ name, title, at, note }) {
  const { formatRecentDateTime } = useFormat();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={title}
      subtitle={formatRecentDateTime(Date.parse(at))}
    >
      {note ? <Text variant="paragraph">{note}</Text> : null}
    </ListRow>
  );
}
