// Parses ISO 8601 times, and the spellings that spreadsheets give them.
import { parse } from 'date-fns/parse';

/** Date, hours, minutes, seconds, fraction, AM or PM, and offset from UTC. */
const TIME_PATTERN =
  /^(.{5,30}?\d)(?:T|,?\s+)(\d\d?):([0-5]\d):([0-5]\d)(?:[.,](\d+))?\s?([AP]M)?\s?(?:Z|UTC|GMT)?(?:([+-])([01]\d):?([0-5]\d)?)?$/i;

/** A space stands for a slash, hyphen or comma too. */
const DATE_FORMATS = [
  'yyyy M d',
  'yyyy.M.d',
  'd.M.yyyy',
  'd.M.yy',
  'd M yyyy',
  'd M yy',
  'M d yyyy',
  'M d yy',
  'd MMMM yyyy',
  'd MMMM yy',
  'MMMM d yyyy',
];

/** Makes date-fns read a two-digit year as 2000 to 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

/** Trying every format is slow, and a file has few distinct dates. */
const dateCache = new Map<string, number[]>();
const MAX_DATE_CACHE_SIZE = 5000;

/** Returns midnight UTC of each date that `text` can mean. */
function parseDate(text: string): number[] {
  const normalizedText = text.replace(/[\s/,-]+/g, ' ');
  const timesMs = DATE_FORMATS.map(format =>
    parse(normalizedText, format, REFERENCE_DATE)
  )
    .filter(
      date => date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR
    )
    .map(date => Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return [...new Set(timesMs)];
}

function parseCachedDate(text: string): number[] {
  if (dateCache.size > MAX_DATE_CACHE_SIZE) {
    dateCache.clear();
  }
  const timesMs = dateCache.get(text) ?? parseDate(text);
  dateCache.set(text, timesMs);
  return timesMs;
}

function getHourOfDay(hours: number, meridiem: string | undefined): number {
  if (meridiem === undefined) {
    return hours;
  }
  return (hours % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

/**
 * Returns each time in epoch milliseconds that `text` can mean: none if it is
 * invalid, and two for a date such as 01/02/2026. Without an offset it is UTC.
 */
export function parseTimeCandidates(text: string): number[] {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return [];
  }
  const [, date, hours, minutes, seconds, fraction = '0', meridiem] = match;
  const [offsetSign, offsetHours = '0', offsetMinutes = '0'] = match.slice(7);
  if (Number(hours) > (meridiem ? 12 : 23)) {
    return [];
  }
  const offsetMin =
    (offsetSign === '-' ? -1 : 1) *
    (Number(offsetHours) * 60 + Number(offsetMinutes));
  const minuteOfDay =
    getHourOfDay(Number(hours), meridiem) * 60 + Number(minutes) - offsetMin;
  const timeOfDayMs =
    minuteOfDay * 60_000 + Math.round(Number(`${seconds}.${fraction}`) * 1000);
  return parseCachedDate(date).map(midnightMs => midnightMs + timeOfDayMs);
}
