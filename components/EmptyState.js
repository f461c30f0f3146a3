import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A centred explanation with the next step. `details` and `children` go below the message. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  details,
  children,
}) {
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
      {details ? <View style={styles.details}>{details}</View> : null}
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
    paddingVertical: SPACING.xxl,
  },
  icon: { marginBottom: SPACING.sm },
  text: { maxWidth: 340, marginHorizontal: SPACING.sm },
  details: { width: '100%', maxWidth: 420, marginTop: SPACING.lg, gap: SPACING.md },
  action: { marginTop: SPACING.md, minWidth: 180, paddingHorizontal: SPACING.xxl },
});
