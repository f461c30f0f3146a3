import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '..';
import { useFormat } from '../../hooks/format';
import { findShift } from '../../utils/recordDays';
import { sortByScanTime } from '../../utils/timesheet';
import { getLocalDate } from '../../utils/timestamp';
import { RecordRow } from '../records';

/** The records of `workDate` and of `today`, newest first; without any, the last record. */
export function LatestRecords({ days, workDate, today }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const router = useRouter();
  const records = sortByScanTime(days.flatMap((day) => day.records)).reverse();
  const isFromToday = (record) => getLocalDate(record.scannedAt) === today;
  const currentRecords = records.filter(
    (record) => record.workDate === workDate || isFromToday(record),
  );
  const hasCurrentRecords = currentRecords.length > 0;
  const header = hasCurrentRecords
    ? { title: currentRecords.every(isFromToday) ? t('home:list.today') : t('home:list.latest') }
    : { title: t('home:list.last'), value: formatDate(records[0].scannedAt, 'weekdayShort') };

  return (
    <ListGroup {...header}>
      {(hasCurrentRecords ? currentRecords : records.slice(0, 1)).map((record) => (
        <RecordRow
          key={record.id}
          record={record}
          shift={findShift(days, record.id)}
          isGroupedByWorkDate={false}
          onPress={() => router.push(`/records/${record.id}`)}
        />
      ))}
    </ListGroup>
  );
}
