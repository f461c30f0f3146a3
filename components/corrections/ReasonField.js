import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, TextField } from '..';
import { SPACING } from '../../constants/layout';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';

const QUICK_REASONS = {
  add: ['forgot', 'phoneAtHome', 'batteryEmpty', 'displayOff'],
  accept: ['worked', 'noSignal'],
  change_time: ['scannedLate', 'displayOff'],
  change_type: ['forgot', 'worked'],
  void: ['mistake', 'scannedTwice'],
};

/** The form's `reason`, with the usual reasons for a change of `kind` one tap away. */
export function ReasonField({ form, kind }) {
  const { t } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'reason' });
  const quickReasons = QUICK_REASONS[kind].map((name) => t(`corrections:quickReason.${name}`));

  return (
    <View>
      <TextField
        form={form}
        name="reason"
        label={t('corrections:form.reason')}
        placeholder={t('corrections:form.reasonPlaceholder')}
        limits={FIELD_LIMITS.CorrectionRequest.reason}
      />
      <View style={styles.quickReasons}>
        {quickReasons.map((text) => (
          <PillButton
            key={text}
            title={text}
            isSelected={reason === text}
            onPress={() =>
              form.setValue('reason', text, { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quickReasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
