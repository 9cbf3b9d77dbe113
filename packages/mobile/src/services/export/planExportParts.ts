// Divides the selected surveys into files that can each be imported again.
import type { PointMeasurement, Survey } from '../../models/survey';
import { UNBOUNDED_TIME_RANGE, type TimeRange } from '../../models/timeRange';
import type { SqlConnection } from '../../platform/Storage';
import { listPointMeasurements } from '../database/pointMeasurements';
import { countReadingRows } from '../database/readingQueries';
import { IMPORT_LIMITS } from '../surveyFile/limits';
import { countMeasurementRecords } from './csvRecords';

/**
 * The share of the row limit that one file takes. It leaves 625 bytes a row
 * within the size limit. A row has 200 to 350, or about 500 with six neighbours.
 */
const ROW_LIMIT_SHARE = 0.4;

/** Consecutive point measurements of a survey, in time order. */
interface PointMeasurementRange {
  startIndex: number;
  count: number;
  rowCount: number;
}

const EMPTY_POINT_RANGE: PointMeasurementRange = {
  startIndex: 0,
  count: 0,
  rowCount: 0,
};
const EMPTY_TIME_RANGE: TimeRange = [1, 0];

/** A whole survey, or one piece of a survey that is too large for a file. */
export interface SurveySegment {
  /** Its start and end times are those of the piece. */
  survey: Survey;
  /** Selects the readings. */
  timeRange: TimeRange;
  readingRowCount: number;
  pointRange: PointMeasurementRange;
}

/** The content of one file. */
export type ExportPart = SurveySegment[];

function getMaxRowCount(): number {
  return IMPORT_LIMITS.rowCount.max * ROW_LIMIT_SHARE;
}

function fitsInPart(rowCount: number, pointMeasurementCount: number): boolean {
  return (
    rowCount <= getMaxRowCount() &&
    pointMeasurementCount <= IMPORT_LIMITS.pointMeasurementCount.max
  );
}

/** Returns at least one range. Each range but the last fills a part. */
function splitPointMeasurements(
  pointMeasurements: PointMeasurement[]
): PointMeasurementRange[] {
  const ranges = [{ ...EMPTY_POINT_RANGE }];
  pointMeasurements.forEach(({ measurement }, index) => {
    const range = ranges[ranges.length - 1];
    const rowCount = countMeasurementRecords(measurement);
    if (index === 0 || fitsInPart(range.rowCount + rowCount, range.count + 1)) {
      range.count += 1;
      range.rowCount += rowCount;
    } else {
      ranges.push({ startIndex: index, count: 1, rowCount });
    }
  });
  return ranges;
}

/**
 * The first segment also holds `pointRange`. A scan is never split, so a segment
 * can exceed the row count by part of one.
 */
async function splitReadings(
  connection: SqlConnection,
  survey: Survey,
  pointRange: PointMeasurementRange,
  timeRange: TimeRange = UNBOUNDED_TIME_RANGE
): Promise<SurveySegment[]> {
  const [startMs, endMs] = timeRange;
  const maxRowCount = Math.max(1, getMaxRowCount() - pointRange.rowCount);
  const { rowCount: readingRowCount, lastMs } = await countReadingRows(
    connection,
    survey.id,
    startMs,
    maxRowCount
  );
  const nextMs = lastMs + 1;
  const hasLaterRows =
    readingRowCount === maxRowCount &&
    (await countReadingRows(connection, survey.id, nextMs, 1)).rowCount > 0;
  if (!hasLaterRows) {
    return [{ survey, timeRange, readingRowCount, pointRange }];
  }
  const firstSegment: SurveySegment = {
    survey: { ...survey, endedAt: lastMs },
    timeRange: [startMs, lastMs],
    readingRowCount,
    pointRange,
  };
  const laterSegments = await splitReadings(
    connection,
    { ...survey, startedAt: nextMs },
    EMPTY_POINT_RANGE,
    [nextMs, endMs]
  );
  return [firstSegment, ...laterSegments];
}

async function splitSurvey(
  connection: SqlConnection,
  survey: Survey
): Promise<SurveySegment[]> {
  const pointRanges = splitPointMeasurements(
    await listPointMeasurements(connection, survey.id)
  );
  const pointSegments = pointRanges.slice(0, -1).map(pointRange => ({
    survey,
    timeRange: EMPTY_TIME_RANGE,
    readingRowCount: 0,
    pointRange,
  }));
  const lastRange = pointRanges[pointRanges.length - 1];
  return pointSegments.concat(
    await splitReadings(connection, survey, lastRange)
  );
}

export function countSegmentRows(segment: SurveySegment): number {
  return segment.readingRowCount + segment.pointRange.rowCount;
}

/** Fills each part in turn, so the surveys keep their order. */
function packSegments(segments: SurveySegment[]): ExportPart[] {
  const parts: ExportPart[] = [[]];
  let rowCount = 0;
  let pointMeasurementCount = 0;
  for (const segment of segments) {
    const part = parts[parts.length - 1];
    rowCount += countSegmentRows(segment);
    pointMeasurementCount += segment.pointRange.count;
    const isWithinLimits =
      part.length < IMPORT_LIMITS.surveyCount.max &&
      fitsInPart(rowCount, pointMeasurementCount);
    if (isWithinLimits || part.length === 0) {
      part.push(segment);
    } else {
      parts.push([segment]);
      rowCount = countSegmentRows(segment);
      pointMeasurementCount = segment.pointRange.count;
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
    segments.push(...(await splitSurvey(connection, survey)));
  }
  return packSegments(segments);
}
