import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  NumberField,
  QueryView,
  Screen,
  SelectField,
  SubmitButton,
  Text,
  TextField,
} from '../../components';
import { HoursField } from '../../components/organisation/HoursField';
import { OrganisationCodeGroup } from '../../components/organisation/OrganisationCodeGroup';
import { SPACING } from '../../constants/layout';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm, useUnsavedChangesGuard } from '../../hooks/form';
import { useFormat } from '../../hooks/format';
import { useOrganisation, useUpdateOrganisation } from '../../hooks/organisation';
import { FIELD_LIMITS } from '../../services/generated/fieldLimits';
import { formatDecimalHours, parseDecimalHours } from '../../utils/decimalHours';

const LIMITS = FIELD_LIMITS.OrganisationSettings;

function buildFormValues({ name, settings }) {
  const { weeklyOvertimeMinutes, dailyOvertimeMinutes, ...otherSettings } = settings;
  return {
    name,
    ...otherSettings,
    weeklyOvertimeHours: formatDecimalHours(weeklyOvertimeMinutes),
    dailyOvertimeHours: dailyOvertimeMinutes ? formatDecimalHours(dailyOvertimeMinutes) : '',
  };
}

function buildRequestBody({ name, weeklyOvertimeHours, dailyOvertimeHours, ...otherSettings }) {
  return {
    name,
    settings: {
      ...otherSettings,
      weeklyOvertimeMinutes: parseDecimalHours(weeklyOvertimeHours),
      dailyOvertimeMinutes: parseDecimalHours(dailyOvertimeHours) ?? undefined,
    },
  };
}

function WorkingTimeCard({ form }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="subheading" role="heading">
          {t('organisation:settings.workingTime')}
        </Text>
        <Text variant="detail" tone="secondary">
          {t('organisation:settings.workingTimeHint')}
        </Text>
      </View>
      <SelectField
        form={form}
        name="weekStart"
        label={t('organisation:settings.weekStart')}
        options={LIMITS.weekStart.enum.map((value, dayIndex) => ({
          value,
          label: formatWeekday(dayIndex),
        }))}
      />
      <HoursField
        form={form}
        name="weeklyOvertimeHours"
        label={t('organisation:settings.weeklyOvertime')}
        suffix={t('organisation:settings.hours')}
        limits={LIMITS.weeklyOvertimeMinutes}
      />
      <HoursField
        form={form}
        name="dailyOvertimeHours"
        label={t('organisation:settings.dailyOvertime')}
        hint={t('organisation:settings.dailyOvertimeHint')}
        suffix={t('organisation:settings.hours')}
        limits={LIMITS.dailyOvertimeMinutes}
      />
      <NumberField
        form={form}
        name="maxShiftHours"
        label={t('organisation:settings.maxShift')}
        hint={t('organisation:settings.maxShiftHint')}
        suffix={t('organisation:settings.hours')}
        limits={LIMITS.maxShiftHours}
      />
    </Card>
  );
}

function OrganisationForm({ query }) {
  const { t } = useTranslation();
  const updateOrganisation = useUpdateOrganisation();
  const showSnackbar = useSnackbar();
  const form = useApiForm({
    // `values` follows a refetch, so that saving does not undo another administrator's change.
    values: buildFormValues(query.data),
    resetOptions: { keepDirtyValues: true },
    onSubmit: (values) => updateOrganisation(buildRequestBody(values)),
    onSuccess(organisation) {
      form.reset(buildFormValues(organisation), { keepDirtyValues: false });
      showSnackbar(t('organisation:settings.saved'));
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen
      title={t('organisation:settings.title')}
      footer={<SubmitButton form={form} title={t('common:action.save')} />}
    >
      <QueryView query={query}>{({ code }) => <OrganisationCodeGroup code={code} />}</QueryView>
      <Card>
        <TextField
          form={form}
          name="name"
          label={t('organisation:settings.name')}
          limits={FIELD_LIMITS.OrganisationInput.name}
        />
      </Card>
      <WorkingTimeCard form={form} />
      <Card>
        <NumberField
          form={form}
          name="retentionMonths"
          label={t('organisation:settings.retention')}
          hint={t('organisation:settings.retentionHint')}
          suffix={t('organisation:settings.months')}
          limits={LIMITS.retentionMonths}
        />
      </Card>
    </Screen>
  );
}

export function OrganisationScreen() {
  const { t } = useTranslation();
  const query = useOrganisation();
  if (query.data) return <OrganisationForm query={query} />;
  return (
    <Screen title={t('organisation:settings.title')}>
      <QueryView query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2, padding: SPACING.xs, paddingTop: 0 } });
