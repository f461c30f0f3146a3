import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';

/** An icon with a title and an explanation, without a frame. */
export function FeatureRow({ icon, tone, title, description }) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text>{title}</Text>
        <Text variant="detail" tone="secondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
