// Shares surveys as one file of points for a GIS, written page by page.
import { sum } from 'd3-array';
import { strToU8 } from 'fflate';

import { UserFacingError } from '../../helpers/errors';
import type { Survey } from '../../models/survey';
import {
  getCarrierName,
  type CarrierNameGetter,
} from '../../signals/cellular/carrierName';
import type { CarrierStore } from '../../stores/carrierStore';
import type { Database } from '../database/Database';
import { listPointMeasurements } from '../database/pointMeasurements';
import { readSurveyPages } from '../database/readingQueries';
import { throttleProgress, type TransferOptions } from '../surveyFile/transfer';
import {
  createPointFeature,
  type PositionedMeasurement,
} from './pointFeatures';
import {
  POINT_FORMATTERS,
  type PointFileFormat,
  type PointFormatter,
} from './pointFileFormats';
import type { SurveyExporter } from './SurveyExporter';
import type { ChunkWriter } from './ZipWriter';

/** Up to about 70 kB of text, which one task can format. */
const POINTS_PER_WRITE = 50;

export class PointExporter {
  constructor(
    private readonly database: Database,
    private readonly carrierStore: CarrierStore,
    private readonly surveyExporter: SurveyExporter
  ) {}

  async exportPoints(
    surveyIds: string[],
    format: PointFileFormat,
    options: TransferOptions
  ): Promise<void> {
    const surveys = await this.surveyExporter.loadSurveys(surveyIds);
    const baseName = this.surveyExporter.createSelectionName(surveys);
    const title = surveys.length === 1 ? surveys[0].name : baseName;
    const formatter = POINT_FORMATTERS[format];
    const file = {
      name: `${baseName}.${format}`,
      writeContent: async (writeChunk: ChunkWriter) => {
        await writeChunk(strToU8(formatter.formatHeader(title, surveys)));
        await this.writePoints(surveys, formatter, writeChunk, options);
        await writeChunk(strToU8(formatter.footer));
      },
    };
    await this.surveyExporter.exportFiles([file], format, options);
  }

  private async writePoints(
    surveys: Survey[],
    { formatPoint, separator }: PointFormatter,
    writeChunk: ChunkWriter,
    { onProgress }: TransferOptions
  ): Promise<void> {
    const { directory } = this.carrierStore.getState();
    const getName: CarrierNameGetter = fields =>
      getCarrierName(directory, fields);
    const reportProgress = throttleProgress(onProgress);
    const readingCount = sum(surveys, survey => survey.readingCount);
    let pointCount = 0;
    for (const survey of surveys) {
      await this.readPoints(survey.id, async points => {
        for (let start = 0; start < points.length; start += POINTS_PER_WRITE) {
          const texts = points
            .slice(start, start + POINTS_PER_WRITE)
            .map(point =>
              formatPoint(createPointFeature(point, survey, getName))
            );
          const prefix = pointCount > 0 ? separator : '';
          await writeChunk(strToU8(prefix + texts.join(separator)));
          pointCount += texts.length;
          reportProgress(pointCount / readingCount);
        }
      });
    }
    if (pointCount === 0) {
      throw new UserFacingError(
        'Nothing here has a GPS position to put on a map. Export CSV instead.'
      );
    }
  }

  /** Passes on the readings, then the point measurements that have a position. */
  private async readPoints(
    surveyId: string,
    onPage: (points: PositionedMeasurement[]) => Promise<void>
  ): Promise<void> {
    await readSurveyPages(this.database, surveyId, readings =>
      onPage(
        readings.map(reading => ({ measurement: reading, position: reading }))
      )
    );
    const pointMeasurements = await listPointMeasurements(
      this.database,
      surveyId
    );
    await onPage(
      pointMeasurements.flatMap(({ position, ...point }) =>
        position ? { ...point, position } : []
      )
    );
  }
}
