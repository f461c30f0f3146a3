import { StyleSheet, View } from 'react-native';

import { Text } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { PersonHeader } from './PersonHeader';

/** Who did something and when, above what they wrote. `at` is an RFC 3339 timestamp. */
export function NoteRow({ name, title, at, note }) {
  const { formatRecentDateTime } = useFormat();
  return (
    <View accessible style={styles.row}>
      <PersonHeader name={name} title={title} subtitle={formatRecentDateTime(Date.parse(at))} />
      {note ? <Text variant="paragraph">{note}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
