import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, PeriodStepper, SegmentedControl } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { DateRangeSheet } from './DateRangeSheet';

/** Chooses a week, a month or a date range. The props are the result of `useReportPeriod`. */
export function ReportPeriodPicker({ period, range, setPeriod }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [isChoosingRange, setIsChoosingRange] = useState(false);

  function selectUnit(unit) {
    if (unit === 'range') setIsChoosingRange(true);
    else setPeriod({ unit, anchorDate: period.from ?? period.anchorDate });
  }

  function applyRange({ from, to }) {
    setIsChoosingRange(false);
    setPeriod({ unit: 'range', from, to });
  }

  return (
    <View style={styles.picker}>
      <SegmentedControl
        options={[
          { value: 'week', label: t('common:period.unit.week') },
          { value: 'month', label: t('common:period.unit.month') },
          { value: 'range', label: t('timesheets:range.unit') },
        ]}
        value={period.unit}
        onChange={selectUnit}
      />
      {period.unit === 'range' ? (
        <Button
          variant="text"
          size="small"
          icon="calendar-outline"
          title={formatDateRange(range)}
          onPress={() => setIsChoosingRange(true)}
        />
      ) : (
        <PeriodStepper period={period} onChange={setPeriod} />
      )}
      {isChoosingRange && (
        <DateRangeSheet
          range={range}
          onApply={applyRange}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.xs } });
