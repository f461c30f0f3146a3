import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, ProgressBar, Text } from '..';
import { SPACING } from '../../constants/layout';

export function RollCallProgress({ totalCount, remainingCount, isFiltered, onToggleFilter }) {
  const { t } = useTranslation();
  const checkedCount = totalCount - remainingCount;
  const isComplete = remainingCount === 0;
  const progressText = t('overview:rollCall.progress', { checkedCount, totalCount });
  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="heading" tone={isComplete ? 'success' : 'primary'} isTabular>
            {isComplete
              ? t('overview:rollCall.complete')
              : t('overview:rollCall.remaining', { count: remainingCount })}
          </Text>
          <Text variant="detail" tone="secondary" isTabular>
            {progressText}
          </Text>
        </View>
        <PillButton
          title={t('overview:rollCall.hideChecked')}
          isSelected={isFiltered}
          onPress={onToggleFilter}
        />
      </View>
      <ProgressBar progress={checkedCount / Math.max(1, totalCount)} label={progressText} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
