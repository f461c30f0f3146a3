import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '..';
import { useRuntime, useToday } from '../../hooks/runtime';

/** `onOpenDay(date)` also reaches a day that has no records, and so no row. */
export function TimesheetActions({ userId, range, onOpenDay }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { DateTimePicker } = useRuntime().adapters;
  const today = useToday();
  const [isChoosingDay, setIsChoosingDay] = useState(false);

  function confirmDay(date) {
    setIsChoosingDay(false);
    onOpenDay(date);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="create-outline"
          tone="neutral"
          title={t('timesheets:person.chooseDay')}
          onPress={() => setIsChoosingDay(true)}
        />
        <ListRow
          icon="receipt-outline"
          tone="neutral"
          title={t('audit:title.organisation')}
          onPress={() => router.push({ pathname: '/audit', params: { userId } })}
        />
      </ListGroup>
      {isChoosingDay && (
        <DateTimePicker
          mode="date"
          value={range.to < today ? range.to : today}
          onConfirm={confirmDay}
          onCancel={() => setIsChoosingDay(false)}
        />
      )}
    </>
  );
}
