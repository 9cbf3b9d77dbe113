// One survey while it is being imported under the hidden `importing` status.
import { MAX_SURVEY_NAME_LENGTH, type SignalType } from '@wavetrail/shared';
import { median, pairs } from 'd3-array';
import { v4 as createUuid } from 'uuid';

import { isScan, type Reading } from '../../models/reading';
import {
  getRecordedSignalType,
  type PointMeasurement,
  type Survey,
} from '../../models/survey';
import type { Database } from '../database/Database';
import { upsertPointMeasurements } from '../database/pointMeasurements';
import { findSurvey, insertSurvey, updateSurvey } from '../database/surveys';
import type { TimeRange } from '../recording/recordingQueries';
import type { SurveyDetails } from '../surveyFile/manifest';
import { assertNotCancelled } from '../surveyFile/transfer';
import { createReadingIdDeriver } from './derivedIds';
import { listFirstReadingTimes } from './importQueries';
import { storeReadings } from './ReadingWriter';
import { sanitizeText } from './sanitizeText';

const DEFAULT_NAME = 'Imported survey';
const MIN_INTERVAL_SEC = 1;
/** Enough readings for a median that pauses do not move. */
const INTERVAL_SAMPLE_SIZE = 500;
const POINT_MEASUREMENT_BATCH_SIZE = 250;

export class SurveyDraft {
  /** The id in the database. Null until the first write. */
  storedId: string | null = null;
  private readonly pendingReadings: Reading[] = [];
  private readonly pointMeasurementsByKey = new Map<string, PointMeasurement>();
  private readonly pointMeasurementIds = new Set<string>();
  private readonly deriveReadingId: (reading: Reading) => string;
  private timeRange: TimeRange | null = null;

  constructor(
    private readonly database: Database,
    /** Used unless a stored survey has it. */
    private readonly preferredId: string,
    private readonly signalType: SignalType,
    /** Used unless the survey's details have a name. */
    private readonly fallbackName: string
  ) {
    this.deriveReadingId = createReadingIdDeriver(preferredId);
  }

  get pointMeasurementCount(): number {
    return this.pointMeasurementsByKey.size;
  }

  addReading(reading: Reading): void {
    reading.id ||= this.deriveReadingId(reading);
    this.pendingReadings.push(reading);
    this.extendTimeRange(reading.t);
  }

  /** Rows that differ only in their transmitter become one point measurement. */
  addPointMeasurement(pointMeasurement: PointMeasurement): void {
    const { id, label, roomName, measurement } = pointMeasurement;
    const key = JSON.stringify([
      id,
      label,
      roomName,
      measurement.t,
      measurement.value,
    ]);
    const match = this.pointMeasurementsByKey.get(key)?.measurement;
    if (!match) {
      const uniqueId =
        id === '' || this.pointMeasurementIds.has(id) ? createUuid() : id;
      this.pointMeasurementIds.add(uniqueId);
      this.pointMeasurementsByKey.set(key, {
        ...pointMeasurement,
        id: uniqueId,
      });
      this.extendTimeRange(measurement.t);
    } else if (isScan(match) && isScan(measurement)) {
      const addedDetails = measurement.radioDetails.filter(added =>
        match.radioDetails.every(
          detail => detail.transmitterId !== added.transmitterId
        )
      );
      match.radioDetails.push(...addedDetails);
      match.radioDetails.sort((first, second) => second.rssi - first.rssi);
    }
  }

  /** Stores the readings that were added since the last call. */
  async flushReadings(): Promise<void> {
    const surveyId = await this.ensureSurveyStored();
    await this.database.runTransaction(transaction =>
      storeReadings(transaction, surveyId, this.pendingReadings.splice(0))
    );
  }

  /** Stores the point measurements and details. The survey stays hidden. */
  async completeSurvey(
    details: SurveyDetails,
    signal: AbortSignal
  ): Promise<void> {
    const surveyId = await this.ensureSurveyStored();
    const remaining = [...this.pointMeasurementsByKey.values()];
    while (remaining.length > 0) {
      const batch = remaining.splice(0, POINT_MEASUREMENT_BATCH_SIZE);
      await this.database.runTransaction(transaction =>
        upsertPointMeasurements(transaction, surveyId, batch)
      );
      assertNotCancelled(signal);
    }
    const changes: Partial<Survey> = {
      ...this.resolveDetails(details),
      intervalSec:
        details.intervalSec ?? (await this.estimateIntervalSec(surveyId)),
    };
    await this.database.runTransaction(transaction =>
      updateSurvey(transaction, surveyId, changes)
    );
  }

  private resolveDetails(details: SurveyDetails): Partial<Survey> {
    const statedType = details.signalType ?? this.signalType;
    const [firstMs, lastMs] = this.timeRange ?? [0, 0];
    const startedAt = details.startedAt ?? firstMs;
    const endedAt = details.endedAt ?? lastMs;
    return {
      name:
        sanitizeText(
          details.name ?? this.fallbackName,
          MAX_SURVEY_NAME_LENGTH
        ) || DEFAULT_NAME,
      signalType:
        getRecordedSignalType(statedType) === this.signalType
          ? statedType
          : this.signalType,
      startedAt,
      endedAt: Math.max(startedAt, endedAt),
      deviceModel:
        sanitizeText(details.deviceModel, MAX_SURVEY_NAME_LENGTH) || null,
      lightCalibrationFactor: details.lightCalibrationFactor,
      soundCalibrationOffsetDb: details.soundCalibrationOffsetDb,
    };
  }

  private async estimateIntervalSec(surveyId: string): Promise<number> {
    const timesMs = await listFirstReadingTimes(
      this.database,
      surveyId,
      INTERVAL_SAMPLE_SIZE
    );
    const gapsMs = pairs(timesMs, (previous, next) => next - previous);
    return Math.max(MIN_INTERVAL_SEC, Math.round((median(gapsMs) ?? 0) / 1000));
  }

  private extendTimeRange(timeMs: number): void {
    const [startMs, endMs] = this.timeRange ?? [timeMs, timeMs];
    this.timeRange = [Math.min(startMs, timeMs), Math.max(endMs, timeMs)];
  }

  private async ensureSurveyStored(): Promise<string> {
    this.storedId ??= await this.database.runTransaction(async transaction => {
      const duplicate = await findSurvey(transaction, this.preferredId);
      const id = duplicate ? createUuid() : this.preferredId;
      // completeSurvey fills in the details, whose row may be the file's last.
      await insertSurvey(transaction, {
        id,
        name: DEFAULT_NAME,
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
      });
      return id;
    });
    return this.storedId;
  }
}
