import { StyleSheet, View } from 'react-native';

import { Avatar, Icon, Text, Touchable } from '..';
import { SIZE, SPACING } from '../../constants/layout';

/** The first line of a card about a person. With `onPress` it opens what the card describes. */
export function PersonHeader({ name, title = name, subtitle, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.header}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text>{title}</Text>
        <Text variant="detail" tone="secondary">
          {subtitle}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
