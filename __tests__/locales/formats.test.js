import { createI18n } from '../../locales/i18n';
import { createFormatters } from '../../utils/format';

const NOW = Date.parse('2027-01-13T12:00:00Z');

function createLanguageFormatters(language) {
  const { t } = createI18n(language);
  return createFormatters({ t, language, uses24HourClock: true, getNow: () => NOW });
}

test.each([
  ['es', 'jueves, 14 de enero', '11 – 17 de enero', '6 h 05 min', '2,1\u00a0km'],
  ['de', 'Donnerstag, 14. Januar', '11. – 17. Januar', '6 h 05 min', '2,1\u00a0km'],
  ['tr', '14 Ocak Perşembe', '11 – 17 Ocak', '6 sa 05 dk', '2,1\u00a0km'],
])('%s formats dates, durations and distances', (language, ...expected) => {
  const formatters = createLanguageFormatters(language);

  expect([
    formatters.formatDate('2027-01-14', 'full'),
    formatters.formatDateRange({ from: '2027-01-11', to: '2027-01-17' }),
    formatters.formatDuration(365),
    formatters.formatDistance(2100),
  ]).toEqual(expected);
});

test.each([
  ['es', 1, '1 fichaje por enviar'],
  ['es', 2, '2 fichajes por enviar'],
  ['de', 1, '1 Buchung noch nicht gesendet'],
  ['de', 2, '2 Buchungen noch nicht gesendet'],
  ['tr', 2, '2 kayıt gönderilmeyi bekliyor'],
])('%s selects the plural form for %i', (language, count, expected) => {
  expect(createI18n(language).t('home:waiting', { count })).toBe(expected);
});
