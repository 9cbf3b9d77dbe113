// Streams one survey segment from the database as CSV text.
import type { SqlConnection } from '../../platform/Storage';
import { listPointMeasurements } from '../database/pointMeasurements';
import { readSurveyPages } from '../database/readingQueries';
import {
  createPointMeasurementRecords,
  createReadingRecords,
  createSurveyDetailFields,
  createSurveyFields,
  formatCsvRecords,
  type CsvRecord,
} from './csvRecords';
import { countSegmentRows, type SurveySegment } from './planExportParts';

/** About 25 kB of text, which one task can format. */
const RECORDS_PER_WRITE = 100;

export type TextWriter = (text: string) => Promise<void>;

/**
 * Writes the readings in time order, then the point measurements. Returns the
 * number of readings.
 */
export async function writeSurveyRows(
  connection: SqlConnection,
  segment: SurveySegment,
  writeText: TextWriter,
  onReadingsWritten: (readingCount: number) => void
): Promise<number> {
  const { survey, timeRange, pointRange } = segment;
  const surveyFields = createSurveyFields(survey);
  const pendingRecords: CsvRecord[] = [];
  let recordCount = 0;
  let readingCount = 0;

  function addRecord(record: CsvRecord): void {
    if (recordCount === 0) {
      const rowCount = countSegmentRows(segment);
      Object.assign(record, createSurveyDetailFields(survey, rowCount));
    }
    pendingRecords.push(Object.assign(record, surveyFields));
    recordCount += 1;
  }

  async function writeItems<Item>(
    items: Item[],
    createRecords: (item: Item) => CsvRecord[]
  ): Promise<void> {
    for (const item of items) {
      if (pendingRecords.length >= RECORDS_PER_WRITE) {
        await writeText(formatCsvRecords(pendingRecords.splice(0)));
      }
      createRecords(item).forEach(addRecord);
    }
  }

  await readSurveyPages(
    connection,
    survey.id,
    async readings => {
      await writeItems(readings, createReadingRecords);
      readingCount += readings.length;
      onReadingsWritten(readings.length);
    },
    timeRange
  );
  if (pointRange.count > 0) {
    const { startIndex, count } = pointRange;
    const stored = await listPointMeasurements(connection, survey.id);
    await writeItems(
      stored.slice(startIndex, startIndex + count),
      createPointMeasurementRecords
    );
  }
  if (recordCount === 0) {
    // An empty survey is one row that holds only its details.
    addRecord({});
  }
  await writeText(formatCsvRecords(pendingRecords));
  return readingCount;
}
