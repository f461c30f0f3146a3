import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput, ListGroup, OptionList, Select } from '..';
import { SPACING } from '../../constants/layout';
import { useErrorMessage } from '../../hooks/errors';
import { useFormat } from '../../hooks/format';
import {
  getFailedChangeIndex,
  hasDerivedDate,
  setDraftOccurrence,
  setDraftSite,
  setDraftTime,
} from '../../utils/correctionDraft';
import { getLocalDate, getLocalTime } from '../../utils/timestamp';
import { ChangeRow } from './ChangeRow';

const OCCURRENCES = ['first', 'second'];

function TimeFields({ draft, formDate, isAlone, error, onTimeChange, onOccurrenceChange }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const type = draft.type ?? draft.record.type;
  const date = getLocalDate(draft.localTime);
  const time = getLocalTime(draft.localTime);
  const isAmbiguous = error?.code === 'ambiguous_time';

  return (
    <>
      {!hasDerivedDate(draft) && (
        <DateTimeInput
          mode="date"
          label={t('corrections:form.date')}
          value={date}
          onChange={(value) => onTimeChange({ date: value })}
          style={isAlone ? styles.dateField : styles.fullRow}
        />
      )}
      <DateTimeInput
        mode="time"
        label={t(`corrections:form.time.${type}`)}
        hint={hasDerivedDate(draft) && date !== formDate ? formatDate(date, 'full') : undefined}
        error={error && !isAmbiguous ? getErrorMessage(error) : undefined}
        value={time}
        onChange={(value) => onTimeChange({ time: value })}
        style={styles.timeField}
      />
      {(isAmbiguous || draft.occurrence) && (
        <View style={styles.fullRow}>
          <OptionList
            title={t('corrections:form.repeatedHour', { time: formatTime(time) })}
            options={OCCURRENCES.map((value) => ({
              value,
              label: t(`corrections:form.occurrence.${value}`),
            }))}
            value={draft.occurrence}
            onChange={onOccurrenceChange}
          />
        </View>
      )}
    </>
  );
}

function RecordChange({ draft: { kind, record, type = record.type } }) {
  const { scannedAt, siteName } = record;
  return (
    <ListGroup style={styles.fullRow}>
      <ChangeRow summary={{ change: { kind }, type, scannedAt, siteName }} />
    </ListGroup>
  );
}

/**
 * The editable parts of `drafts`, in a form about the day `date`. `error` is the preview's, and is
 * shown at the time that it names.
 */
export function DraftFields({ drafts, date, sites, error, onChange }) {
  const { t } = useTranslation();
  const failedIndex = getFailedChangeIndex(error);
  const addDraft = drafts.find(({ kind }) => kind === 'add');

  return (
    <View style={styles.fields}>
      {drafts.map((draft, index) =>
        draft.localTime ? (
          <TimeFields
            key={index}
            draft={draft}
            formDate={date}
            isAlone={drafts.length === 1}
            error={index === failedIndex ? error : null}
            onTimeChange={(edit) => onChange(setDraftTime(drafts, index, edit))}
            onOccurrenceChange={(value) => onChange(setDraftOccurrence(drafts, index, value))}
          />
        ) : (
          <RecordChange key={index} draft={draft} />
        ),
      )}
      {addDraft && sites.length > 1 && (
        <Select
          label={t('corrections:form.site')}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={addDraft.siteId}
          onChange={(siteId) => onChange(setDraftSite(drafts, siteId))}
          style={styles.fullRow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fullRow: { width: '100%' },
  dateField: { flexGrow: 1, minWidth: 150 },
  timeField: { flexGrow: 1, minWidth: 120 },
});
