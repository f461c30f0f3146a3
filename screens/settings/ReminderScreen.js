import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, OptionList, Screen, SwitchRow } from '../../components';
import { usePermissions } from '../../hooks/permissions';
import { usePreferences, useRuntime } from '../../hooks/runtime';

const REMINDER_HOURS = [4, 6, 8, 9, 10, 11, 12, 13];
const DEFAULT_REMINDER_HOURS = 9;

export function ReminderScreen() {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const reminderHours = usePreferences((state) => state.reminderHours);
  const { statuses, changePermission } = usePermissions();
  const isEnabled = reminderHours !== null;
  const isSilenced = isEnabled && statuses && statuses.notifications !== 'granted';

  async function setEnabled(shouldEnable) {
    if (shouldEnable && statuses?.notifications === 'undetermined') {
      await changePermission('notifications');
    }
    preferences.update({ reminderHours: shouldEnable ? DEFAULT_REMINDER_HOURS : null });
  }

  return (
    <Screen title={t('settings:reminder.title')}>
      <ListGroup footnote={t('settings:reminder.explanation')}>
        <SwitchRow
          icon="alarm-outline"
          title={t('settings:reminder.switch')}
          value={isEnabled}
          onChange={setEnabled}
        />
      </ListGroup>
      {isSilenced && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t('settings:reminder.silenced')}
          actionLabel={t('settings:reminder.allow')}
          onPress={() => changePermission('notifications')}
        />
      )}
      {isEnabled && (
        <OptionList
          title={t('settings:reminder.after')}
          options={REMINDER_HOURS.map((count) => ({
            value: count,
            label: t('settings:reminder.hours', { count }),
          }))}
          value={reminderHours}
          onChange={(hours) => preferences.update({ reminderHours: hours })}
        />
      )}
    </Screen>
  );
}
