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

function TimeFields({ draft, error, onTimeChange, onOccurrenceChange }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const type = draft.type ?? draft.record.type;
  const date = getLocalDate(draft.localTime);
  const time = getLocalTime(draft.localTime);
  const isAmbiguous = error?.code === 'ambiguous_time';

  return (
    <>
      <View style={styles.fields}>
        {!hasDerivedDate(draft) && (
          <DateTimeInput
            mode="date"
            label={t('corrections:form.date')}
            value={date}
            onChange={(value) => onTimeChange({ date: value })}
            style={styles.field}
          />
        )}
        <DateTimeInput
          mode="time"
          label={t(`corrections:form.time.${type}`)}
          hint={hasDerivedDate(draft) ? formatDate(date, 'full') : undefined}
          error={error && !isAmbiguous ? getErrorMessage(error) : undefined}
          value={time}
          onChange={(value) => onTimeChange({ time: value })}
          style={styles.field}
        />
      </View>
      {(isAmbiguous || draft.occurrence) && (
        <OptionList
          title={t('corrections:form.repeatedHour', { time: formatTime(time) })}
          options={OCCURRENCES.map((value) => ({
            value,
            label: t(`corrections:form.occurrence.${value}`),
          }))}
          value={draft.occurrence}
          onChange={onOccurrenceChange}
        />
      )}
    </>
  );
}

function RecordChange({ draft: { kind, record, type = record.type } }) {
  const { scannedAt, siteName } = record;
  return (
    <ListGroup>
      <ChangeRow summary={{ change: { kind }, type, scannedAt, siteName }} />
    </ListGroup>
  );
}

/** The editable parts of `drafts`. `error` is the preview's, and is shown at the time it names. */
export function DraftFields({ drafts, sites, error, onChange }) {
  const { t } = useTranslation();
  const failedIndex = getFailedChangeIndex(error);
  const addDraft = drafts.find(({ kind }) => kind === 'add');

  return (
    <>
      {drafts.map((draft, index) =>
        draft.localTime ? (
          <TimeFields
            key={index}
            draft={draft}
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
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: 150 },
});
