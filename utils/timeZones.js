// Hermes has no `Intl.supportedValuesOf`, so the list of time zones is bundled.
import TIME_ZONES from '@vvo/tzdb/raw-time-zones.json';

/** Ignores case, diacritics and the punctuation of IANA names, so `sao paulo` finds `Sao_Paulo`. */
function normaliseText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[_/-]/g, ' ')
    .toLowerCase();
}

/** Returns the last part of an IANA name: `New York` for `America/New_York`. */
export function getTimeZoneCity(name) {
  return name.split('/').pop().replace(/_/g, ' ');
}

/** Returns a function that lists the zones whose city, country or name has every word of `search`. */
export function createTimeZoneSearch() {
  const entries = TIME_ZONES.map(({ name, alternativeName, countryName, mainCities, group }) => ({
    timeZone: { name, alternativeName, countryName, city: getTimeZoneCity(name) },
    searchText: normaliseText([alternativeName, countryName, ...mainCities, ...group].join(' ')),
  })).sort((first, second) => (first.timeZone.city < second.timeZone.city ? -1 : 1));

  return (search) => {
    const words = normaliseText(search).split(/\s+/);
    return entries
      .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
      .map(({ timeZone }) => timeZone);
  };
}
