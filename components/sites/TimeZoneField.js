import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionList, PickerButton, SearchField, Sheet, Text, useField } from '..';
import { useFormat } from '../../hooks/format';
import { useRuntime } from '../../hooks/runtime';
import { createTimeZoneSearch, getTimeZoneCity } from '../../utils/timeZones';

const MAXIMUM_RESULT_COUNT = 20;

function TimeZoneSearch({ value, onChange }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const phoneTimeZone = useRuntime().adapters.locale.getTimeZone();
  const [searchTimeZones] = useState(createTimeZoneSearch);
  const [search, setSearch] = useState('');

  const suggestions = [...new Set([value, phoneTimeZone])].map((name) => ({
    value: name,
    label: getTimeZoneCity(name),
    description: name === phoneTimeZone ? t('sites:timeZone.phone') : name,
  }));
  const results = searchTimeZones(search)
    .slice(0, MAXIMUM_RESULT_COUNT)
    .map(({ name, countryName, alternativeName }) => ({
      value: name,
      label: getTimeZoneCity(name),
      description: joinDetails(countryName, alternativeName),
    }));
  const options = search.trim() === '' ? suggestions : results;

  return (
    <>
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder={t('sites:timeZone.search')}
      />
      <View style={styles.results}>
        {options.length > 0 ? (
          <OptionList options={options} value={value} onChange={onChange} />
        ) : (
          <Text variant="paragraph" tone="secondary">
            {t('sites:timeZone.noResults')}
          </Text>
        )}
      </View>
    </>
  );
}

export function TimeZoneField({ form, limits }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField({ form, name: 'timeZone', limits });
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(name) {
    setIsOpen(false);
    onChange(name);
  }

  return (
    <>
      <PickerButton
        label={t('sites:field.timeZone')}
        hint={t('sites:form.timeZoneHint')}
        error={error}
        text={getTimeZoneCity(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={t('sites:field.timeZone')}>
        <TimeZoneSearch value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}

// The minimum height keeps the search field still while the number of results changes.
const styles = StyleSheet.create({ results: { minHeight: 330 } });
