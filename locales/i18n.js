// Hermes has no Intl.PluralRules, which i18next requires for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { DEFAULT_LANGUAGE } from './languages';
import { tr } from './tr';

export const RESOURCES = { en, es, de, tr };

export function createI18n(language = DEFAULT_LANGUAGE) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
