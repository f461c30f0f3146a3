import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SIZE, SPACING } from '../constants/layout';
import { useGoBack } from '../hooks/navigation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { WorkspaceSwitch } from './WorkspaceSwitch';

export function TabHeader({ title, eyebrow, action }) {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.tabTitles}>
        {eyebrow ? (
          <Text variant="detail" tone="secondary" maxFontSizeMultiplier={1.5}>
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      <View style={styles.tabActions}>
        {action}
        <WorkspaceSwitch />
      </View>
    </View>
  );
}

export function BackHeader({ title, action, onBack }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.backHeader}>
      <IconButton
        icon={Platform.OS === 'android' ? 'arrow-back' : 'chevron-back'}
        label={t('common:action.back')}
        onPress={onBack ?? goBack}
      />
      <View style={styles.backTitle}>
        {title ? (
          <Text
            variant="subheading"
            align="center"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.backAction}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // When both do not fit one line, the actions move above the title instead of truncating it.
  tabHeader: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  tabTitles: { flexShrink: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  tabActions: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  backHeader: {
    ...COLUMN_STYLE,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  backTitle: { flex: 1 },
  backAction: { minWidth: SIZE.touchTarget, flexDirection: 'row', justifyContent: 'flex-end' },
});
