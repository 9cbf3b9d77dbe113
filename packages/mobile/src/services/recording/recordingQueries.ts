// The statements that only recording needs.
import type { SignalSample } from '../../models/series';
import type { TimeRange } from '../../models/timeRange';
import type { SqlConnection } from '../../platform/Storage';
import { buildAboveRangeSql, RADIO_DETAIL_RSSI } from '../database/readingRows';
import { SURVEY_KEY } from '../database/surveys';
import type { Transaction } from '../database/transaction';

const BACKGROUND_SURVEYS_IN_RANGE = `surveys
  WHERE signalType = 'background' AND status = 'saved' AND source = 'local'
    AND startedAt BETWEEN ? AND ?`;

export async function enqueueCommunityReading(
  transaction: Transaction,
  readingKey: number
): Promise<void> {
  await transaction.execute(
    'INSERT INTO communityQueue (readingKey) VALUES (?)',
    [readingKey]
  );
}

/** Finds the newest one that started in `range` and ended by `maxEndedAt`. */
export async function findBackgroundSurveyId(
  connection: SqlConnection,
  range: TimeRange,
  maxEndedAt: number
): Promise<string | null> {
  const [row] = await connection.execute<{ id: string }>(
    `SELECT id FROM ${BACKGROUND_SURVEYS_IN_RANGE} AND endedAt <= ?
     ORDER BY surveyKey DESC LIMIT 1`,
    [...range, maxEndedAt]
  );
  return row?.id ?? null;
}

/** Counts the readings of the background surveys that started in `range`. */
export async function countBackgroundReadings(
  connection: SqlConnection,
  range: TimeRange
): Promise<number> {
  const [row] = await connection.execute<{ readingCount: number }>(
    `SELECT total(readingCount) AS readingCount
     FROM ${BACKGROUND_SURVEYS_IN_RANGE}`,
    range
  );
  return row.readingCount;
}

/** Widens a survey's start and end so that they include `timeMs`. */
export async function extendSurveyPeriod(
  transaction: Transaction,
  surveyId: string,
  timeMs: number
): Promise<void> {
  await transaction.execute(
    `UPDATE surveys SET startedAt = min(startedAt, ?), endedAt = max(endedAt, ?)
     WHERE id = ?`,
    [timeMs, timeMs, surveyId]
  );
}

export type ScanLevel = Pick<SignalSample, 'value' | 'isAboveRange'>;

/**
 * Maps each reading id in a survey to the level of `transmitterId` in that scan,
 * or of the strongest transmitter if `transmitterId` is null.
 */
export async function queryScanLevels(
  connection: SqlConnection,
  surveyId: string,
  transmitterId: string | null
): Promise<Map<string, ScanLevel>> {
  const valueSql =
    transmitterId === null ? 'readings.value' : RADIO_DETAIL_RSSI;
  const rows = await connection.execute<{
    id: string;
    value: number | null;
    isAboveRange: number;
  }>(
    `SELECT readings.id AS id, ${valueSql} AS value,
       ${buildAboveRangeSql('readings', '?1')} AS isAboveRange
     FROM surveyReadings JOIN readings USING (readingKey)
     LEFT JOIN radioDetails
       ON radioDetails.readingKey = readings.readingKey AND transmitterId = ?1
     WHERE surveyKey = ${SURVEY_KEY}`,
    [transmitterId, surveyId]
  );
  return new Map(
    rows.map(({ id, value, isAboveRange }) => [
      id,
      { value, isAboveRange: isAboveRange === 1 },
    ])
  );
}
