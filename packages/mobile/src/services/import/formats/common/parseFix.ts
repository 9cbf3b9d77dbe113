// Reads when and where a row of another app's log was measured, and states what
// had to be assumed.
import { format } from 'date-fns/format';

import { formatCount } from '../../../../helpers/formatNumber';
import type { CsvRow } from '../../csv/CsvRow';
import { hasTimeZone } from '../../csv/timeParsing';
import type { RawPosition, RowNote } from '../../ImportFormat';
import { InvalidRowError } from '../../SkippedRows';
import { getEssentialNumber, getOptionalNumber } from './logFields';

/** Typical of a phone's GPS outdoors. */
const ASSUMED_ACCURACY_M = 10;

export interface FixLayout {
  /** Named in the time zone note, since one import can assume two zones. */
  appName: string;
  timeColumn: string;
  /** Applies to a time that states no zone. */
  defaultTimeZone: 'local' | 'utc';
  latColumn: string;
  lonColumn: string;
  accuracyColumn: string;
  speedColumn?: string;
  /** The value of `speedColumn` at 1 m/s. Defaults to 1. */
  speedScale?: number;
}

export interface LoggedFix {
  t: number;
  /** As in ReadingRecord. */
  wallClockTimeMs?: number;
  position: RawPosition;
  /** A new array, to which the caller can add. */
  notes: RowNote[];
}

const ACCURACY_NOTE: RowNote = {
  severity: 'info',
  formatText: readingCount =>
    `The log gives no GPS accuracy for ${formatCount(readingCount, 'reading')}, so ${ASSUMED_ACCURACY_M} m was assumed.`,
};

/** Returns the instant at which a local clock shows the UTC fields of `timeMs`. */
function reinterpretAsLocal(timeMs: number): number {
  const date = new Date(timeMs);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
    date.getUTCMilliseconds()
  ).getTime();
}

function parseTime(row: CsvRow, column: string): number {
  const timeMs = row.getTime(column);
  // A logger whose clock is not set yet writes the epoch.
  if (timeMs === null || timeMs === 0) {
    throw new InvalidRowError(
      `The ${column} column is not a date and time with seconds`
    );
  }
  return timeMs;
}

function createTimeZoneNote({
  appName,
  timeColumn,
  defaultTimeZone,
}: FixLayout): RowNote {
  return {
    severity: 'info',
    formatText: (_, firstRow) => {
      const localTimeMs = reinterpretAsLocal(parseTime(firstRow, timeColumn));
      const zone =
        defaultTimeZone === 'utc'
          ? 'UTC'
          : `local time (UTC${format(localTimeMs, 'xxx')})`;
      return `The ${appName} log has no time zone, so its times were read as ${zone}.`;
    },
  };
}

/** Returns a time of `fix` that does not depend on the phone's time zone. */
export function getLoggedTimeMs(fix: LoggedFix): number {
  return fix.wallClockTimeMs ?? fix.t;
}

export function createFixParser(layout: FixLayout): (row: CsvRow) => LoggedFix {
  const { timeColumn, speedScale = 1 } = layout;
  const isLocal = layout.defaultTimeZone === 'local';
  const timeZoneNote = createTimeZoneNote(layout);
  return row => {
    const notes: RowNote[] = [];
    const timeMs = parseTime(row, timeColumn);
    const isZoneAssumed = !hasTimeZone(row.getToken(timeColumn));
    if (isZoneAssumed) {
      notes.push(timeZoneNote);
    }
    // Android reports an unknown accuracy as 0.
    let accuracyM = getEssentialNumber(row, layout.accuracyColumn) ?? 0;
    if (accuracyM <= 0) {
      accuracyM = ASSUMED_ACCURACY_M;
      notes.push(ACCURACY_NOTE);
    }
    const speed = getOptionalNumber(row, layout.speedColumn);
    const position = {
      lat: getEssentialNumber(row, layout.latColumn),
      lon: getEssentialNumber(row, layout.lonColumn),
      accuracyM,
      speedMps: speed === null ? null : speed / speedScale,
    };
    return isZoneAssumed && isLocal
      ? {
          t: reinterpretAsLocal(timeMs),
          wallClockTimeMs: timeMs,
          position,
          notes,
        }
      : { t: timeMs, position, notes };
  };
}
