import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../hooks/theme';
import { locale } from './locale';

const FORMAT_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// A time is picked on a day without a daylight-saving change, so that every time of day exists.
const REFERENCE_DATE = new Date(2001, 0, 15);

function AndroidDialog({ mode, initialDate, onConfirm, onCancel }) {
  const confirmDate = useEffectEvent((_event, date) => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());

  // The library's component opens the dialog again whenever a callback changes, which would
  // discard the user's selection at each render of the parent.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: locale.uses24HourClock(),
      onValueChange: confirmDate,
      onDismiss: cancelDialog,
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialDate]);

  return null;
}

function IosSheet({ mode, initialDate, onConfirm, onCancel }) {
  const [date, setDate] = useState(initialDate);
  const { isDark } = useTheme();
  const { t, i18n } = useTranslation();

  return (
    <Sheet isVisible onClose={onCancel}>
      <NativePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // The time wheel keeps the phone's locale, which carries its 12- or 24-hour setting.
        locale={mode === 'date' ? i18n.language : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button title={t('common:action.done')} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

/** A modal picker, open while it is mounted. `value` is `yyyy-MM-dd` or `HH:mm`, by `mode`. */
export function DateTimePicker({ mode, value, onConfirm, onCancel }) {
  const [initialDate] = useState(() => parse(value, FORMAT_BY_MODE[mode], REFERENCE_DATE));
  const Picker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

  return (
    <Picker
      mode={mode}
      initialDate={initialDate}
      onConfirm={(date) => onConfirm(format(date, FORMAT_BY_MODE[mode]))}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
