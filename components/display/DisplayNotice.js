import { StyleSheet, View } from 'react-native';

import { Button, IconTile } from '..';
import { SPACING } from '../../constants/layout';
import { DisplayText } from './DisplayText';
import { useDisplayLayout } from './useDisplayLayout';

/** Replaces the code when there is none to show, large enough to read from the door. */
export function DisplayNotice({ icon, tone, title, message, actionLabel, onAction }) {
  const { scale } = useDisplayLayout();
  return (
    <View style={[styles.notice, { gap: SPACING.lg * scale, maxWidth: 540 * scale }]}>
      <IconTile icon={icon} tone={tone} size={80 * scale} isRound />
      <DisplayText variant="title" size={30} align="center" role="alert">
        {title}
      </DisplayText>
      <DisplayText variant="lead" tone="secondary" size={18} align="center">
        {message}
      </DisplayText>
      <Button variant="secondary" title={actionLabel} onPress={onAction} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
  },
  action: { minWidth: 180, paddingHorizontal: SPACING.xxl },
});
