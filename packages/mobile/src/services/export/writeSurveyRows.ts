// Streams one survey from the database as CSV text.
import { yieldToEventLoop } from '../../helpers/eventLoop';
import type { Survey } from '../../models/survey';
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

/** About 30 kB of text, which one task can format. */
const RECORDS_PER_WRITE = 125;

export type TextWriter = (text: string) => Promise<void>;

/** Writes the readings in time order, then the point measurements. */
export async function writeSurveyRows(
  connection: SqlConnection,
  survey: Survey,
  writeText: TextWriter,
  onReadingsWritten: (readingCount: number) => void
): Promise<void> {
  const surveyFields = createSurveyFields(survey);
  let hasWrittenDetails = false;

  async function writeRecords(records: CsvRecord[]): Promise<void> {
    // Creating a page of records has taken this task's share of time.
    await yieldToEventLoop();
    for (let start = 0; start < records.length; start += RECORDS_PER_WRITE) {
      const batch = records.slice(start, start + RECORDS_PER_WRITE);
      batch.forEach(record => Object.assign(record, surveyFields));
      if (!hasWrittenDetails) {
        Object.assign(batch[0], createSurveyDetailFields(survey));
        hasWrittenDetails = true;
      }
      await writeText(formatCsvRecords(batch));
    }
  }

  await readSurveyPages(connection, survey.id, async readings => {
    await writeRecords(readings.flatMap(createReadingRecords));
    onReadingsWritten(readings.length);
  });
  const pointMeasurements = await listPointMeasurements(connection, survey.id);
  await writeRecords(pointMeasurements.flatMap(createPointMeasurementRecords));
  if (!hasWrittenDetails) {
    // An empty survey is one row that holds only its details.
    await writeRecords([{}]);
  }
}
