// The statements that only recording needs.
import type { FollowedSource } from '../../models/followedSource';
import type { SignalSample } from '../../models/series';
import type { TimeRange } from '../../models/timeRange';
import type { SqlConnection } from '../../platform/Storage';
import { buildScanLevelSql } from '../database/readingRows';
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
 * Maps each reading id in a survey to the level of `source` in that scan,
 * or of the strongest transmitter if `source` is null.
 */
export async function queryScanLevels(
  connection: SqlConnection,
  surveyId: string,
  source: FollowedSource | null
): Promise<Map<string, ScanLevel>> {
  const levelSql = buildScanLevelSql('readings', source);
  const rows = await connection.execute<{
    id: string;
    value: number | null;
    isAboveRange: number;
  }>(
    `SELECT readings.id AS id, ${source ? levelSql.followedValue : 'value'} AS value,
       ${levelSql.isAboveRange} AS isAboveRange
     FROM surveyReadings JOIN readings USING (readingKey)
     WHERE surveyKey = ${SURVEY_KEY}`,
    [levelSql.parameter, surveyId]
  );
  return new Map(
    rows.map(({ id, value, isAboveRange }) => [
      id,
      { value, isAboveRange: isAboveRange === 1 },
    ])
  );
}
