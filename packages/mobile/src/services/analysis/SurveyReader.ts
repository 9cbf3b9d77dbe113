// Loads stored readings for the screens that show them.
import type { Metric, SignalType } from '@wavetrail/shared';
import { count } from 'd3-array';

import { yieldToEventLoop } from '../../helpers/eventLoop';
import { isScanType, type Reading } from '../../models/reading';
import { type SurveyPoint, type TransmitterSummary } from '../../models/series';
import { getRecordedSignalType, type Survey } from '../../models/survey';
import { isHandover } from '../../signals/cellular/handover';
import type { Database } from '../database/Database';
import { findLatestReading } from '../database/readingQueries';
import { analyzeSurvey, type SurveyAnalysis } from './analyzeSurvey';
import { isGap } from './gaps';
import { Odometer } from './odometer';
import {
  findReading,
  listTransmitters,
  querySeriesPage,
  type SeriesRow,
  type SeriesSelection,
} from './surveySeries';

const PAGE_SIZE = 2000;

/** Turns rows in time order into points with gaps, handovers and distances. */
class SeriesBuilder {
  readonly points: SurveyPoint[] = [];
  private readonly odometer = new Odometer();
  private firstUnweightedIndex = 0;

  constructor(private readonly survey: Survey) {}

  addRow(row: SeriesRow): void {
    const previous = this.points.at(-1);
    const isAfterGap =
      previous !== undefined && isGap(previous, row, this.survey);
    const point = Object.assign(row, {
      hasNoSignal: isScanType(getRecordedSignalType(this.survey.signalType))
        ? row.value === null
        : row.networkType === 'none',
      isAfterGap,
      isHandover:
        previous !== undefined && !isAfterGap && isHandover(previous, row),
      distanceM: 0,
    });
    if (isAfterGap) {
      this.odometer.skipToNextPosition();
      this.firstUnweightedIndex = this.points.length;
    }
    this.points.push(point);
    const previousDistanceM = this.odometer.distanceM;
    this.odometer.addPosition(point);
    this.distributeDistance(this.odometer.distanceM - previousDistanceM);
  }

  /** The points since the last movement share it, so a stop adds no weight. */
  private distributeDistance(distanceM: number): void {
    if (distanceM > 0) {
      const points = this.points.slice(this.firstUnweightedIndex);
      for (const point of points) {
        point.distanceM = distanceM / points.length;
      }
      this.firstUnweightedIndex = this.points.length;
    }
  }
}

export class SurveyReader {
  constructor(private readonly database: Database) {}

  /** A null `metric` is the default: for cellular, RSRP if most readings have it. */
  async loadAnalysis(
    survey: Survey,
    metric: Metric | null,
    transmitterId: string | null
  ): Promise<SurveyAnalysis> {
    const signalType = getRecordedSignalType(survey.signalType);
    const selection = {
      metric: metric ?? (signalType === 'cellular' ? 'rsrp' : signalType),
      transmitterId,
    };
    const points = await this.loadSeries(survey, selection);
    if (
      metric === null &&
      signalType === 'cellular' &&
      count(points, point => point.value) < points.length / 2
    ) {
      return this.loadAnalysis(survey, 'signalStrength', null);
    }
    return analyzeSurvey(points, selection.metric);
  }

  private async loadSeries(
    survey: Survey,
    selection: SeriesSelection
  ): Promise<SurveyPoint[]> {
    const builder = new SeriesBuilder(survey);
    let rows: SeriesRow[] = [];
    do {
      rows = await querySeriesPage(
        this.database,
        survey.id,
        selection,
        rows.at(-1),
        PAGE_SIZE
      );
      rows.forEach(row => builder.addRow(row));
      await yieldToEventLoop();
    } while (rows.length === PAGE_SIZE);
    return builder.points;
  }

  findReading(readingKey: number): Promise<Reading | null> {
    return findReading(this.database, readingKey);
  }

  findLatestReading(signalType: SignalType): Promise<Reading | null> {
    return findLatestReading(this.database, signalType);
  }

  listTransmitters(surveyId: string): Promise<TransmitterSummary[]> {
    return listTransmitters(this.database, surveyId);
  }
}
