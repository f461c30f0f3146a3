import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListGroup, OptionList, Screen, SubmitButton, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useMe } from '../../hooks/account';
import { useCorrectionPreview, useOpenRequests, useSaveCorrection } from '../../hooks/corrections';
import { useSnackbar } from '../../hooks/feedback';
import { useApiForm, useUnsavedChangesGuard } from '../../hooks/form';
import { useFormat } from '../../hooks/format';
import { useGoBack } from '../../hooks/navigation';
import {
  getChosenDate,
  getFailedChangeIndex,
  isUnchanged,
  toChange,
} from '../../utils/correctionDraft';
import { findInitialOption } from '../../utils/correctionOptions';
import { DayBadges } from '../time/DayBadges';
import { ShiftTimes } from '../time/ShiftTimes';
import { CorrectionPreview } from './CorrectionPreview';
import { DraftFields } from './DraftFields';
import { OpenRequestRow } from './OpenRequestRow';
import { ReasonField } from './ReasonField';

const LIKELY_OPTION_COUNT = 3;

function SituationHeading({ date, situation: { person, record, summaries } }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, joinDetails } = useFormat();
  const summary = summaries[date];
  const details = joinDetails(
    person?.fullName,
    record && t(`corrections:form.record.${record.type}`, { time: formatTime(record.scannedAt) }),
  );
  return (
    <View accessible style={styles.heading}>
      <Text variant="heading">{formatDate(date, 'full')}</Text>
      {details ? <Text variant="paragraph">{details}</Text> : null}
      {summary && (
        <View style={styles.summary}>
          <ShiftTimes summary={summary} />
          <DayBadges summary={summary} />
        </View>
      )}
    </View>
  );
}

function OptionChoice({ options, value, onChange }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    options.findIndex(({ key }) => key === value) >= LIKELY_OPTION_COUNT,
  );
  const shownOptions = isExpanded ? options : options.slice(0, LIKELY_OPTION_COUNT);
  return (
    <View>
      <OptionList
        title={t('corrections:form.whatHappened')}
        options={shownOptions.map(({ key }) => ({
          value: key,
          label: t(`corrections:optionTitle.${key}`),
          description: key === value ? t(`corrections:optionDescription.${key}`) : undefined,
        }))}
        value={value}
        onChange={(key) => onChange(options.find((option) => option.key === key))}
      />
      {shownOptions.length < options.length && (
        <Button
          variant="text"
          size="small"
          title={t('corrections:form.somethingElse')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

/** `situation` comes from `useCorrectionSituation`. `preferred` is `{ kind, type }` of a change. */
export function CorrectionForm({ situation: latestSituation, preferred }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const me = useMe();
  // A reload in the background must not replace the options that the user is choosing from.
  const [situation] = useState(latestSituation);
  const { person, request, options, sites } = situation;
  const initialOption = findInitialOption(options, preferred);
  const saveCorrection = useSaveCorrection({ person, request });

  const form = useApiForm({
    defaultValues: {
      optionKey: initialOption.key,
      drafts: initialOption.drafts,
      reason: request?.reason ?? '',
    },
    onSubmit: (values) =>
      saveCorrection({ changes: values.drafts.map(toChange), reason: values.reason.trim() }),
    onSuccess: () => {
      showSnackbar(person ? t('corrections:form.saved') : t('corrections:form.sent'));
      goBack();
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  const [optionKey, drafts] = useWatch({ control: form.control, name: ['optionKey', 'drafts'] });
  const date = getChosenDate(drafts) ?? situation.workDate;
  const openRequest = useOpenRequests(person?.id ?? me?.id).data?.find(
    ({ id, workDate }) => workDate === date && id !== request?.id,
  );
  const hasChange = !drafts.every(isUnchanged);
  const preview = useCorrectionPreview({
    userId: person?.id,
    changes: drafts.map(toChange),
    // Once saved, the changes would conflict with themselves.
    isEnabled: hasChange && !form.isSubmitting && !form.formState.isSubmitSuccessful,
  });
  const hasFieldError = Boolean(drafts[getFailedChangeIndex(preview.error)]?.localTime);
  const previewSection = hasChange && !hasFieldError && <CorrectionPreview query={preview} />;

  function selectOption(option) {
    form.setValue('optionKey', option.key);
    form.setValue('drafts', option.drafts);
  }

  return (
    <Screen
      title={person ? t('corrections:form.editTitle') : t('corrections:form.requestTitle')}
      footer={
        <SubmitButton
          form={form}
          title={person ? t('corrections:form.save') : t('corrections:form.send')}
          isDisabled={!hasChange}
        />
      }
    >
      <SituationHeading date={date} situation={situation} />
      {openRequest && (
        <ListGroup>
          <OpenRequestRow request={openRequest} />
        </ListGroup>
      )}
      {options.length > 1 && (
        <OptionChoice options={options} value={optionKey} onChange={selectOption} />
      )}
      <DraftFields
        drafts={drafts}
        date={date}
        sites={sites}
        error={preview.error}
        onChange={(value) => form.setValue('drafts', value, { shouldDirty: true })}
      />
      {/* An administrator's edit applies at once, so its effect comes before the last field. */}
      {person && previewSection}
      <ReasonField form={form} kind={drafts[0].kind} />
      {!person && previewSection}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
