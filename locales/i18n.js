// Hermes has no Intl.PluralRules, which i18next requires for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { en } from './en';
import { DEFAULT_LANGUAGE } from './languages';

export const RESOURCES = { en };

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
