import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '../../components';
import { usePreferences, useRuntime } from '../../hooks/runtime';
import { LANGUAGE_NAMES } from '../../locales/languages';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

/** Shows the preference `name`, and changes it in a sheet. */
function PreferenceRow({ name, icon, title, options, footnote }) {
  const { preferences } = useRuntime();
  const value = usePreferences((state) => state[name]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        footnote={footnote}
        value={value}
        onChange={(newValue) => preferences.update({ [name]: newValue })}
      />
    </>
  );
}

export function ThemeRow() {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="theme"
      icon="contrast-outline"
      title={t('settings:theme.title')}
      options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`settings:theme.option.${value}`),
      }))}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="language"
      icon="language-outline"
      title={t('settings:language.title')}
      footnote={t('settings:language.footnote')}
      options={[
        { value: 'system', label: t('settings:language.system') },
        ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
      ]}
    />
  );
}
