export const DEFAULT_LANGUAGE = 'en';

/** Each name is in its own language, so that it stays readable under any current language. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', de: 'Deutsch', tr: 'Türkçe' };

/**
 * Returns `preference`, or for 'system' the first supported language among the BCP 47
 * `languageTags`.
 */
export function resolveLanguage(preference, languageTags) {
  const candidates = [preference, ...languageTags.map((tag) => tag.split('-')[0].toLowerCase())];
  return candidates.find((language) => language in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;
}
