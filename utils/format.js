import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import { addDaysToDate } from './period.js';
import { getDateAtOffset, getLocalDate, getPhoneDate, padTwoDigits } from './timestamp.js';

const DATE_LOCALES = { en: enUS, es, de, tr };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Splits `totalMinutes` into whole `hours` and two-digit `minutes`. */
export function splitMinutes(totalMinutes) {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: padTwoDigits(Math.floor(totalMinutes % MINUTES_PER_HOUR)),
  };
}

/** Returns 'yyyy-MM-dd': as written in a string, or in the phone's zone for epoch milliseconds. */
function getDatePart(value) {
  return typeof value === 'number' ? getPhoneDate(value) : getLocalDate(value);
}

function getTimePart(value) {
  return typeof value === 'number' ? format(value, 'HH:mm') : value.match(/\d\d:\d\d/)[0];
}

/**
 * Creates the formatters of one language. A date or time `value` is either a string, which is read
 * as written so that a timestamp keeps its site's offset, or epoch milliseconds, which are read in
 * the phone's time zone.
 */
export function createFormatters({ t, language, uses24HourClock, getNow }) {
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });

  function formatDate(value, style = 'medium') {
    return format(parseISO(getDatePart(value)), t(`common:datePattern.${style}`), { locale });
  }

  function formatTime(value) {
    // On a fixed date, because the phone's zone may skip this clock time on the real one.
    const time = parseISO(`2001-01-01T${getTimePart(value)}`);
    return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a', { locale });
  }

  function formatDateTime(value) {
    return t('common:format.dateTime', { date: formatDate(value), time: formatTime(value) });
  }

  function isCurrentYear(value) {
    return getDatePart(value).slice(0, 4) === getDatePart(getNow()).slice(0, 4);
  }

  function formatRecentDateTime(value) {
    const date = getDatePart(value);
    const time = formatTime(value);
    const today =
      typeof value === 'number' ? getPhoneDate(getNow()) : getDateAtOffset(getNow(), value);
    if (date === today) return t('common:format.todayAt', { time });
    if (date === addDaysToDate(today, -1)) return t('common:format.yesterdayAt', { time });
    const style = isCurrentYear(value) ? 'short' : 'medium';
    return t('common:format.dateTime', { date: formatDate(value, style), time });
  }

  function getRangeStyles(from, to) {
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
    if (!isSameYear) return ['medium', 'medium'];
    if (!isCurrentYear(to)) return [isSameMonth ? 'day' : 'short', 'medium'];
    return isSameMonth ? ['day', 'dayMonth'] : ['short', 'short'];
  }

  function formatDateRange({ from, to }) {
    if (from === to) return formatDate(from);
    const [fromStyle, toStyle] = getRangeStyles(from, to);
    return t('common:format.range', {
      from: formatDate(from, fromStyle),
      to: formatDate(to, toStyle),
    });
  }

  function formatTimeRange(from, to) {
    return t('common:format.range', { from: formatTime(from), to: formatTime(to) });
  }

  function formatDuration(totalMinutes) {
    const { hours, minutes } = splitMinutes(totalMinutes);
    return t('common:format.duration', { hours: formatNumber(hours), minutes });
  }

  function formatElapsedTime(totalMinutes) {
    if (totalMinutes < MINUTES_PER_HOUR) {
      return t('common:format.minutes', { count: Math.floor(totalMinutes) });
    }
    if (totalMinutes < 2 * MINUTES_PER_DAY) {
      return t('common:format.hours', { count: Math.floor(totalMinutes / MINUTES_PER_HOUR) });
    }
    return t('common:format.days', { count: Math.floor(totalMinutes / MINUTES_PER_DAY) });
  }

  function formatRelativeTime(value) {
    const elapsedMinutes = (getNow() - new Date(value).getTime()) / 60_000;
    if (elapsedMinutes < 1) return t('common:format.justNow');
    return t('common:format.ago', { elapsed: formatElapsedTime(elapsedMinutes) });
  }

  function formatCountdown(totalSeconds) {
    return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
  }

  function formatNumber(value) {
    return numberFormat.format(value);
  }

  function formatDistance(metres) {
    const roundedMetres = Math.round(metres);
    if (roundedMetres < 1000) return t('common:format.metres', { value: roundedMetres });
    return t('common:format.kilometres', { value: formatNumber(Math.round(metres / 100) / 10) });
  }

  /** `dayIndex` is 0 for Sunday, as in `Date.getDay`. */
  function formatWeekday(dayIndex) {
    return locale.localize.day(dayIndex, { width: 'wide' });
  }

  /** Joins the facts of a subtitle and omits the empty ones. */
  function joinDetails(...details) {
    return details.filter(Boolean).join(' · ');
  }

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatRecentDateTime,
    formatDateRange,
    formatTimeRange,
    formatDuration,
    formatElapsedTime,
    formatRelativeTime,
    formatCountdown,
    formatNumber,
    formatDistance,
    formatWeekday,
    joinDetails,
  };
}
