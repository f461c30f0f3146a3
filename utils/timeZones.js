// Hermes has no `Intl.supportedValuesOf`, so the list of time zones is bundled.
import TIME_ZONES from '@vvo/tzdb/raw-time-zones.json';

import { foldSearchText } from './searchText.js';

/** Returns the last part of an IANA name: `New York` for `America/New_York`. */
export function getTimeZoneCity(name) {
  return name.split('/').pop().replace(/_/g, ' ');
}

/** Returns a function that lists the zones whose city, country or name has every word of `search`. */
export function createTimeZoneSearch() {
  const entries = TIME_ZONES.map(({ name, alternativeName, countryName, mainCities, group }) => ({
    timeZone: { name, alternativeName, countryName, city: getTimeZoneCity(name) },
    searchText: foldSearchText([alternativeName, countryName, ...mainCities, ...group].join(' ')),
  })).sort((first, second) => (first.timeZone.city < second.timeZone.city ? -1 : 1));

  return (search) => {
    const words = foldSearchText(search).split(/\s+/);
    return entries
      .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
      .map(({ timeZone }) => timeZone);
  };
}
