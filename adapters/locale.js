import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
