import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useSelectionFeedback } from '../hooks/feedback';
import { useFormat } from '../hooks/format';
import { usePeriodRange } from '../hooks/period';
import { useToday } from '../hooks/runtime';
import { shiftPeriod } from '../utils/period';
import { IconButton } from './IconButton';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Steps through weeks or months, up to the current one. Pressing the label returns to it. */
export function PeriodStepper({ period, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const today = useToday();
  const range = usePeriodRange(period);
  const selectPeriod = useSelectionFeedback(onChange);
  const isCurrent = range.to >= today;
  const { unit } = period;

  // The current period has no anchor date, so that it still follows today after a resume.
  function showNextPeriod() {
    const nextPeriod = shiftPeriod({ unit, anchorDate: range.from }, 1);
    const isNextCurrent = shiftPeriod(nextPeriod, 1).anchorDate > today;
    selectPeriod(isNextCurrent ? { unit, anchorDate: null } : nextPeriod);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t(`common:period.previous.${unit}`)}
        onPress={() => selectPeriod(shiftPeriod({ unit, anchorDate: range.from }, -1))}
      />
      <Touchable
        accessibilityHint={t(`common:period.showCurrent.${unit}`)}
        isDisabled={isCurrent}
        onPress={() => selectPeriod({ unit, anchorDate: null })}
        style={styles.label}
      >
        <Text variant="strong" align="center" aria-live="polite">
          {unit === 'month' ? formatDate(range.from, 'month') : formatDateRange(range)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t(`common:period.next.${unit}`)}
        isDisabled={isCurrent}
        onPress={showNextPeriod}
      />
    </View>
  );
}

export function PeriodPicker({ period, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.picker}>
      <SegmentedControl
        options={['week', 'month'].map((unit) => ({
          value: unit,
          label: t(`common:period.unit.${unit}`),
        }))}
        value={period.unit}
        onChange={(unit) => onChange({ ...period, unit })}
      />
      <PeriodStepper period={period} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  label: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
