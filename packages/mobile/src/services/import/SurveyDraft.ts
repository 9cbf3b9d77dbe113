// One survey while it is being imported under the hidden `importing` status.
import type { SignalType } from '@wavetrail/shared';
import { groups, median, pairs } from 'd3-array';
import { v4 as createUuid } from 'uuid';

import { isScan, type Reading } from '../../models/reading';
import type { PointMeasurement, Survey } from '../../models/survey';
import type { TimeRange } from '../../models/timeRange';
import { sortByStrength } from '../../models/validRange';
import type { Database } from '../database/Database';
import { upsertPointMeasurements } from '../database/pointMeasurements';
import { findSurvey, insertSurvey } from '../database/surveys';
import type { SurveyDetails } from '../surveyFile/manifest';
import { assertNotCancelled } from '../surveyFile/transfer';
import { createReadingIdDeriver, type ReadingIdDeriver } from './derivedIds';
import { getImportingSurvey, listFirstReadingTimes } from './importQueries';
import type { PlanImageImporter } from './PlanImageImporter';
import { getCommonFields } from './readingIdentity';
import { ReadingWriter, type DuplicateCounts } from './ReadingWriter';
import { resolveIndoorFields } from './resolveFloorPlan';
import {
  compareCounts,
  createDistinctName,
  DEFAULT_SURVEY_NAME,
  resolveSurveyDetails,
  type CountComparison,
  type SurveyContent,
} from './resolveSurveyDetails';

const MIN_INTERVAL_SEC = 1;
/** Enough readings for a median that pauses do not move. */
const INTERVAL_SAMPLE_SIZE = 500;
/** Keeps a transaction short even if each has hundreds of transmitters. */
const POINT_MEASUREMENT_BATCH_SIZE = 25;

/** What the drafts of one import have in common. */
export interface DraftContext {
  database: Database;
  signal: AbortSignal;
  imageImporter: PlanImageImporter;
  /** The greatest reading key before the import. */
  lastExistingKey: number;
}

export interface CompletedDraft {
  /** As it is to be published. */
  survey: Survey;
  /** Differs from `survey.name` if that had to be numbered. */
  nameInFile: string;
  countComparison: CountComparison | null;
  pointMeasurementCount: number;
}

/** Keeps the first row of each transmitter, and sorts them strongest first. */
function normalizeRadioDetails({ measurement }: PointMeasurement): void {
  if (isScan(measurement)) {
    measurement.radioDetails = sortByStrength(
      groups(measurement.radioDetails, detail => detail.transmitterId).map(
        ([, [first]]) => first
      )
    );
  }
}

export class SurveyDraft {
  /** The id in the database. Null until the first write. */
  storedId: string | null = null;
  private readonly pendingReadings: Reading[] = [];
  private readonly pointMeasurementsByKey = new Map<string, PointMeasurement>();
  private readonly pointMeasurementIds = new Set<string>();
  private readonly deriveReadingId: ReadingIdDeriver;
  private readingWriter: ReadingWriter | null = null;
  private timeRange: TimeRange | null = null;
  private rowCount = 0;

  constructor(
    private readonly context: DraftContext,
    private readonly duplicateCounts: DuplicateCounts,
    /** Used unless a stored survey has it. */
    private readonly preferredId: string,
    private readonly signalType: SignalType,
    private readonly fallbackName: string
  ) {
    this.deriveReadingId = createReadingIdDeriver(preferredId);
  }

  addReading(reading: Reading, wallClockTimeMs?: number): void {
    if (wallClockTimeMs !== undefined) {
      reading.id = this.deriveReadingId(reading, wallClockTimeMs);
    }
    this.pendingReadings.push(reading);
    this.countRow(reading.t);
  }

  /**
   * Rows that differ only in their transmitter become one point measurement.
   * Returns true if the row starts a new one.
   */
  addPointMeasurement(pointMeasurement: PointMeasurement): boolean {
    const { id, measurement } = pointMeasurement;
    this.countRow(measurement.t);
    const key = JSON.stringify({
      ...pointMeasurement,
      measurement: getCommonFields(measurement),
    });
    const match = this.pointMeasurementsByKey.get(key)?.measurement;
    if (!match) {
      const uniqueId =
        id === '' || this.pointMeasurementIds.has(id) ? createUuid() : id;
      this.pointMeasurementIds.add(uniqueId);
      this.pointMeasurementsByKey.set(key, {
        ...pointMeasurement,
        id: uniqueId,
      });
    } else if (isScan(match) && isScan(measurement)) {
      match.radioDetails.push(...measurement.radioDetails);
    }
    return !match;
  }

  /** Stores the readings that were added since the last call. */
  async flushReadings(): Promise<void> {
    const writer = (this.readingWriter ??= new ReadingWriter({
      surveyId: await this.ensureSurveyStored(),
      lastExistingKey: this.context.lastExistingKey,
      deriveReadingId: this.deriveReadingId,
      counts: this.duplicateCounts,
    }));
    await this.context.database.runTransaction(transaction =>
      writer.storeRows(transaction, this.pendingReadings.splice(0))
    );
  }

  /**
   * Stores the point measurements and resolves `details`, with a name that tells
   * the survey from `existingSurveys`. The survey stays hidden.
   */
  async completeDraft(
    details: SurveyDetails,
    existingSurveys: Survey[]
  ): Promise<CompletedDraft> {
    const surveyId = await this.ensureSurveyStored();
    await this.storePointMeasurements(surveyId);
    const storedSurvey = await getImportingSurvey(
      this.context.database,
      surveyId
    );
    const content: SurveyContent = {
      signalType: this.signalType,
      fallbackName: this.fallbackName,
      rowCount: this.rowCount,
      readingCount: storedSurvey.readingCount,
      timeRange: this.timeRange,
      estimatedIntervalSec: await this.estimateIntervalSec(surveyId),
    };
    const survey = {
      ...storedSurvey,
      ...resolveSurveyDetails(details, content),
    };
    const indoorFields = await resolveIndoorFields(
      survey,
      details.floorPlan,
      [...this.pointMeasurementsByKey.values()],
      this.context.imageImporter
    );
    const name = createDistinctName(survey, existingSurveys);
    return {
      survey: { ...survey, ...indoorFields, name, status: 'imported' },
      nameInFile: survey.name,
      countComparison: compareCounts(details, content),
      pointMeasurementCount: this.pointMeasurementsByKey.size,
    };
  }

  private async storePointMeasurements(surveyId: string): Promise<void> {
    const remaining = [...this.pointMeasurementsByKey.values()];
    while (remaining.length > 0) {
      const batch = remaining.splice(0, POINT_MEASUREMENT_BATCH_SIZE);
      batch.forEach(normalizeRadioDetails);
      await this.context.database.runTransaction(transaction =>
        upsertPointMeasurements(transaction, surveyId, batch)
      );
      assertNotCancelled(this.context.signal);
    }
  }

  private async estimateIntervalSec(surveyId: string): Promise<number> {
    const timesMs = await listFirstReadingTimes(
      this.context.database,
      surveyId,
      INTERVAL_SAMPLE_SIZE
    );
    const gapsMs = pairs(timesMs, (previous, next) => next - previous);
    return Math.max(MIN_INTERVAL_SEC, Math.round((median(gapsMs) ?? 0) / 1000));
  }

  private countRow(timeMs: number): void {
    const [startMs, endMs] = this.timeRange ?? [timeMs, timeMs];
    this.timeRange = [Math.min(startMs, timeMs), Math.max(endMs, timeMs)];
    this.rowCount += 1;
  }

  private async ensureSurveyStored(): Promise<string> {
    const { database } = this.context;
    this.storedId ??= await database.runTransaction(async transaction => {
      const duplicate = await findSurvey(transaction, this.preferredId);
      const id = duplicate ? createUuid() : this.preferredId;
      // The details are stored last, because their row may be the file's last.
      await insertSurvey(transaction, {
        id,
        name: DEFAULT_SURVEY_NAME,
        signalType: this.signalType,
        status: 'importing',
        source: 'import',
        startedAt: 0,
        endedAt: null,
        intervalSec: MIN_INTERVAL_SEC,
        readingCount: 0,
        deviceModel: null,
        lightCalibrationFactor: null,
        soundCalibrationOffsetDb: null,
        fleetUploadedAt: null,
        routeTarget: null,
        roomTargets: [],
        pauses: null,
        note: '',
        followedSource: null,
        importNotes: [],
        floorPlan: null,
      });
      return id;
    });
    return this.storedId;
  }
}
