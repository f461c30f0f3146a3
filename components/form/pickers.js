import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { useRuntime, useToday } from '../../hooks/runtime';
import { OptionSheet } from '../OptionSheet';
import { PickerButton } from './PickerButton';
import { useField } from './useField';

const DEFAULT_PICKER_TIME = '09:00';

export function Select({ options, value, onChange, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        text={options.find((option) => option.value === value)?.label}
        placeholder={t('common:field.choose')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={props.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

/** `value` is 'yyyy-MM-dd' in `mode` 'date', 'HH:mm' in `mode` 'time', or null. */
export function DateTimeInput({ mode, value, onChange, ...props }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { DateTimePicker } = useRuntime().adapters;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, defaultValue } = {
    date: { icon: 'calendar-outline', formatValue: formatDate, defaultValue: today },
    time: { icon: 'time-outline', formatValue: formatTime, defaultValue: DEFAULT_PICKER_TIME },
  }[mode];

  function confirmValue(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerButton
        icon={icon}
        text={value ? formatValue(value) : undefined}
        placeholder={t('common:field.choose')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value || defaultValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SelectField({ form, name, limits, validate, ...props }) {
  const { value, onChange, error } = useField({ form, name, limits, validate });
  return <Select value={value} onChange={onChange} error={error} {...props} />;
}

export function DateTimeField({ form, name, limits, validate, ...props }) {
  const { value, onChange, error } = useField({ form, name, limits, validate });
  return <DateTimeInput value={value} onChange={onChange} error={error} {...props} />;
}
