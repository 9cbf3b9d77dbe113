// Reads stored readings.
import type { SignalType } from '@wavetrail/shared';

import { isScan, type Reading } from '../../models/reading';
import { UNBOUNDED_TIME_RANGE, type TimeRange } from '../../models/timeRange';
import type { SqlConnection } from '../../platform/Storage';
import {
  parseSelectedReading,
  READING_SELECTION,
  type SelectedReading,
} from './readingRows';
import { SURVEY_KEY } from './surveys';

/** Readings plus transmitters per page: about 20 ms of work under Hermes. */
const TARGET_PAGE_ROW_COUNT = 1000;
/** The first page is small, because one scan can hold 300 transmitters. */
const FIRST_PAGE_SIZE = 10;

interface CountedRows {
  rowCount: number;
  /** The time of the last counted row. */
  lastMs: number;
}

function getNextPageSize(page: Reading[]): number {
  const rowCount = page.reduce(
    (total, reading) =>
      total + 1 + (isScan(reading) ? reading.radioDetails.length : 0),
    0
  );
  return Math.ceil((TARGET_PAGE_ROW_COUNT * page.length) / rowCount);
}

/**
 * Passes a survey's readings to `onPage` in time order, one page at a time.
 * Other work runs while a page is being queried. `onPage` cancels by throwing.
 */
export async function readSurveyPages(
  connection: SqlConnection,
  surveyId: string,
  onPage: (readings: Reading[]) => void | Promise<void>,
  [startMs, endMs]: TimeRange = UNBOUNDED_TIME_RANGE
): Promise<void> {
  let cursor = { t: startMs, readingKey: 0 };
  let pageSize = FIRST_PAGE_SIZE;
  while (true) {
    const rows = await connection.execute<SelectedReading & typeof cursor>(
      `SELECT readingKey, ${READING_SELECTION}
       FROM surveyReadings AS links JOIN readings USING (readingKey)
       WHERE surveyKey = ${SURVEY_KEY}
         AND (links.t, links.readingKey) > (?, ?) AND links.t <= ?
       ORDER BY links.t, links.readingKey LIMIT ?`,
      [surveyId, cursor.t, cursor.readingKey, endMs, pageSize]
    );
    if (rows.length === 0) {
      return;
    }
    const page = rows.map(parseSelectedReading);
    cursor = rows[rows.length - 1];
    pageSize = getNextPageSize(page);
    await onPage(page);
  }
}

/**
 * Counts up to `maxRowCount` of a survey's CSV rows from `startMs` on: one per
 * reading, or for a scan one per transmitter.
 */
export async function countReadingRows(
  connection: SqlConnection,
  surveyId: string,
  startMs: number,
  maxRowCount: number
): Promise<CountedRows> {
  const [countedRows] = await connection.execute<CountedRows>(
    `SELECT count(*) AS rowCount, coalesce(max(t), ?) AS lastMs FROM (
       SELECT t FROM surveyReadings LEFT JOIN radioDetails USING (readingKey)
       WHERE surveyKey = ${SURVEY_KEY} AND t >= ? ORDER BY t LIMIT ?
     )`,
    [startMs, surveyId, startMs, maxRowCount]
  );
  return countedRows;
}

export async function findLatestReading(
  connection: SqlConnection,
  signalType: SignalType
): Promise<Reading | null> {
  const [row] = await connection.execute<SelectedReading>(
    `SELECT ${READING_SELECTION} FROM readings
     WHERE type = ? ORDER BY t DESC LIMIT 1`,
    [signalType]
  );
  return row ? parseSelectedReading(row) : null;
}

/** Returns the time of a survey's newest reading, or null if it has none. */
export async function findLastReadingTime(
  connection: SqlConnection,
  surveyId: string
): Promise<number | null> {
  const [{ t }] = await connection.execute<{ t: number | null }>(
    `SELECT max(t) AS t FROM surveyReadings WHERE surveyKey = ${SURVEY_KEY}`,
    [surveyId]
  );
  return t;
}
