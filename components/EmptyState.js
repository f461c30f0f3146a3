import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A centred explanation with the next step. `children` go below the message. */
export function EmptyState({ icon, tone, title, message, actionLabel, onAction, children }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} isRound style={styles.icon} />
      <Text variant="heading" align="center" role="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="paragraph" tone="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children}
      {onAction && <Button title={actionLabel} onPress={() => onAction()} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  icon: { marginBottom: SPACING.sm },
  text: { maxWidth: 340 },
  action: { marginTop: SPACING.md, minWidth: 180, paddingHorizontal: SPACING.xxl },
});
