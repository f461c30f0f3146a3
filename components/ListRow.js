import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZE, SPACING } from '../constants/layout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Below this width for the title, the badge and value wrap onto their own line.
const MIN_TITLE_WIDTH = 104;

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'secondary',
  icon,
  tone = 'accent',
  leading,
  badge,
  value,
  isValueStrong = false,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;
  const hasValue = value !== undefined && value !== null;
  return (
    <Container
      onPress={onPress}
      // A control in `trailing` must stay a separate element for screen readers.
      accessible={Boolean(onPress) || !trailing}
      style={[styles.row, subtitle ? styles.twoLineRow : null]}
      {...props}
    >
      {leading}
      {icon && <IconTile icon={icon} tone={tone} size={subtitle ? 40 : 32} />}
      <View style={styles.content}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text tone={titleTone}>{title}</Text>
          {subtitle ? (
            <Text variant="detail" tone={subtitleTone}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {(badge || hasValue) && (
          <View style={styles.values}>
            {badge ? <View style={styles.badge}>{badge}</View> : null}
            {hasValue && (
              <Text
                variant={isValueStrong ? 'strong' : 'paragraph'}
                tone={isValueStrong ? 'primary' : 'secondary'}
                isTabular
              >
                {value}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  twoLineRow: { minHeight: SIZE.twoLineRow },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  values: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { flexShrink: 1 },
});
