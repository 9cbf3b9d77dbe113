// Divides the selected surveys into files that can each be imported again.
import { sum } from 'd3-array';

import { UserFacingError } from '../../helpers/errors';
import type { Survey } from '../../models/survey';
import { UNBOUNDED_TIME_RANGE, type TimeRange } from '../../models/timeRange';
import type { SqlConnection } from '../../platform/Storage';
import { listPointMeasurements } from '../database/pointMeasurements';
import { countReadingRows } from '../database/readingQueries';
import { describeLimit, IMPORT_LIMITS } from '../surveyFile/limits';
import { createPointMeasurementRecords } from './csvRecords';

/**
 * The share of the row limit that one file takes. It leaves 625 bytes a row
 * within the size limit. A row has 200 to 350, or about 500 with six neighbours.
 */
const ROW_LIMIT_SHARE = 0.4;

/** A whole survey, or one time range of a survey that is too large for a file. */
export interface SurveySegment {
  /** Its start and end times lie within `timeRange`. */
  survey: Survey;
  timeRange: TimeRange;
  readingRowCount: number;
  /** A survey's first segment holds all of its point measurements. */
  pointMeasurementRowCount: number;
}

/** The content of one file. */
export type ExportPart = SurveySegment[];

function getMaxReadingRowCount(): number {
  return IMPORT_LIMITS.rowCount.max * ROW_LIMIT_SHARE;
}

async function countPointMeasurementRows(
  connection: SqlConnection,
  survey: Survey
): Promise<number> {
  const rowCount = sum(
    await listPointMeasurements(connection, survey.id),
    pointMeasurement => createPointMeasurementRecords(pointMeasurement).length
  );
  if (rowCount > IMPORT_LIMITS.pointMeasurementRowCount.max) {
    throw new UserFacingError(
      `“${survey.name}” has more than ${describeLimit('pointMeasurementRowCount')}, which is the most that a file can hold. Delete some of its spots and export it again.`
    );
  }
  return rowCount;
}

/** Never splits a scan, so a segment can exceed the row count by part of one. */
async function splitSurvey(
  connection: SqlConnection,
  survey: Survey,
  pointMeasurementRowCount: number,
  timeRange: TimeRange = UNBOUNDED_TIME_RANGE
): Promise<SurveySegment[]> {
  const [startMs, endMs] = timeRange;
  const maxRowCount = getMaxReadingRowCount();
  const { rowCount: readingRowCount, lastMs } = await countReadingRows(
    connection,
    survey.id,
    startMs,
    maxRowCount
  );
  const rowCounts = { readingRowCount, pointMeasurementRowCount };
  const nextMs = lastMs + 1;
  const hasLaterRows =
    readingRowCount === maxRowCount &&
    (await countReadingRows(connection, survey.id, nextMs, 1)).rowCount > 0;
  if (!hasLaterRows) {
    return [{ survey, timeRange, ...rowCounts }];
  }
  const firstSegment: SurveySegment = {
    survey: { ...survey, endedAt: lastMs },
    timeRange: [startMs, lastMs],
    ...rowCounts,
  };
  const laterSegments = await splitSurvey(
    connection,
    { ...survey, startedAt: nextMs },
    0,
    [nextMs, endMs]
  );
  return [firstSegment, ...laterSegments];
}

/** Fills each part in turn, so the surveys keep their order. */
function packSegments(segments: SurveySegment[]): ExportPart[] {
  const parts: ExportPart[] = [[]];
  let readingRowCount = 0;
  let pointMeasurementRowCount = 0;
  for (const segment of segments) {
    const part = parts[parts.length - 1];
    readingRowCount += segment.readingRowCount;
    pointMeasurementRowCount += segment.pointMeasurementRowCount;
    const isWithinLimits =
      part.length < IMPORT_LIMITS.surveyCount.max &&
      readingRowCount <= getMaxReadingRowCount() &&
      pointMeasurementRowCount <= IMPORT_LIMITS.pointMeasurementRowCount.max;
    if (isWithinLimits || part.length === 0) {
      part.push(segment);
    } else {
      parts.push([segment]);
      ({ readingRowCount, pointMeasurementRowCount } = segment);
    }
  }
  return parts;
}

export async function planExportParts(
  connection: SqlConnection,
  surveys: Survey[]
): Promise<ExportPart[]> {
  const segments: SurveySegment[] = [];
  for (const survey of surveys) {
    const rowCount = await countPointMeasurementRows(connection, survey);
    segments.push(...(await splitSurvey(connection, survey, rowCount)));
  }
  return packSegments(segments);
}
