// Parses ISO 8601 times, and the spellings that spreadsheets give them.
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

/** Date, hours, separator, minutes, seconds, AM or PM, and offset from UTC. */
const TIME_PATTERN =
  /^(.{5,30}?\d)(?:[T_]|,?\s+)(\d\d?)([:.])(\d\d?)\3([0-5]?\d(?:[.,]\d+)?)\s?([AP]M)?\s?(?:Z|UTC|GMT)?([+-][01]\d(?::?[0-5]\d)?)?$/i;
const TIME_ZONE_PATTERN = /(Z|UTC|GMT|[+-]\d\d(:?\d\d)?)$/i;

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

/** XXX reads `Z` and `+05:30`, and X reads `+05` and `+0530`. */
const CLOCK_FORMATS = ['H:mmXXX', 'H:mmX', 'h:mmaXXX', 'h:mmaX'];

/** Makes date-fns read a two-digit year as 2000 to 2099. */
const REFERENCE_YEAR = 2050;
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

const MAX_CACHE_SIZE = 5000;

type Parser = (text: string) => number[];

/** date-fns is too slow to call for every row, and rows share dates and minutes. */
function memoizeParser(parseText: Parser): Parser {
  const cache = new Map<string, number[]>();
  return text => {
    let results = cache.get(text);
    if (results === undefined) {
      if (cache.size === MAX_CACHE_SIZE) {
        cache.clear();
      }
      results = [...new Set(parseText(text))];
      cache.set(text, results);
    }
    return results;
  };
}

/** Returns the result of each of `formats` that `text` matches. */
function parseFormats(text: string, formats: string[]): Date[] {
  return formats
    .map(format => parse(text, format, new Date(REFERENCE_YEAR, 0)))
    .filter(isValid);
}

/** Returns midnight UTC of each date that `text` can mean. */
const parseDate = memoizeParser(text =>
  parseFormats(text.replace(/[\s/,-]+/g, ' '), DATE_FORMATS)
    .filter(
      date => date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR
    )
    .map(date => Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
);

/** Returns the milliseconds from midnight UTC to a time such as `2:05PM+01`. */
const parseClockTime = memoizeParser(text =>
  parseFormats(text, CLOCK_FORMATS).map(
    date => date.getTime() - Date.UTC(REFERENCE_YEAR, 0)
  )
);

/**
 * Returns each time in epoch milliseconds that `text` can mean: none if it is
 * invalid, and two for a date such as 01/02/2026. Without an offset it is UTC.
 */
export function parseTimeCandidates(text: string): number[] {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return [];
  }
  const [, date, hours, , minutes, seconds, meridiem = '', offset = 'Z'] =
    match;
  const [minuteMs] = parseClockTime(`${hours}:${minutes}${meridiem}${offset}`);
  if (minuteMs === undefined) {
    return [];
  }
  const secondsMs = Math.round(Number(seconds.replace(',', '.')) * 1000);
  return parseDate(date).map(midnightMs => midnightMs + minuteMs + secondsMs);
}

/** `text` must be a time that parseTimeCandidates accepts. */
export function hasTimeZone(text: string): boolean {
  return TIME_ZONE_PATTERN.test(text);
}
