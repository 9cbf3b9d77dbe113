// Replays a survey CSV so that a 1 s survey measures each reading once, at its
// recorded position.
import type { Clock } from '../../src/platform/Clock';
import { emitRecordedReading } from './emitRecordedReading';
import { parseRecording, type RecordingRow } from './parseRecording';
import { POOR_ACCURACY_M, type SimulatedHardware } from './SimulatedHardware';

const SURVEY_INTERVAL_MS = 1000;
/** Shortens the pauses in a recording. */
const MAX_READING_DURATION_MS = 15_000;

export interface ReplayProgress {
  emittedCount: number;
  totalCount: number;
  isFinished: boolean;
}

/**
 * A reading with a hardware timestamp lasts until the next, and the app marks
 * its repeats as stale. Any other would count again, so it lasts one interval.
 */
function getReadingDurationMs(row: RecordingRow, next?: RecordingRow): number {
  const hasHardwareTimestamp =
    (row.type === 'cellular' || row.type === 'wifi') && row.value !== null;
  const gapMs = next && hasHardwareTimestamp ? next.t - row.t : 0;
  const intervalCount = Math.max(1, Math.round(gapMs / SURVEY_INTERVAL_MS));
  return Math.min(intervalCount * SURVEY_INTERVAL_MS, MAX_READING_DURATION_MS);
}

export class RecordingFeed {
  private readonly readings: RecordingRow[][];
  private emittedCount = 0;
  private readingAgeMs = 0;
  private readingDurationMs = 0;
  private isFinished = false;

  constructor(
    private readonly hardware: SimulatedHardware,
    private readonly clock: Clock,
    csv: string
  ) {
    this.readings = parseRecording(csv);
    hardware.setModemReports([]);
  }

  getProgress(): ReplayProgress {
    const { emittedCount, isFinished } = this;
    return { emittedCount, totalCount: this.readings.length, isFinished };
  }

  /** Returns the first row until the replay starts. */
  getCurrentRow(): RecordingRow {
    return this.readings[Math.max(0, this.emittedCount - 1)][0];
  }

  /**
   * Advances only while a survey is recording. Each reading after the first
   * starts on a whole second of the survey, so that it fills an interval.
   */
  runStep(durationMs: number, isSurveyRecording: boolean): void {
    if (isSurveyRecording && !this.isFinished) {
      this.readingAgeMs += durationMs;
      if (this.readingAgeMs >= this.readingDurationMs) {
        this.readingAgeMs -= this.readingDurationMs;
        this.startNextReading();
      }
    }
    const { lat, lon, accuracy_m } = this.getCurrentRow();
    // An unusable fix keeps the survey from saving anything after the end.
    const accuracyM = this.isFinished ? POOR_ACCURACY_M : accuracy_m;
    this.hardware.emitFix({ lat, lon, accuracyM, speedMps: null });
  }

  /** A reading that the survey has yet to sample is emitted again on resume. */
  pauseReplay(): void {
    const isAwaitingSample =
      this.readingDurationMs > 0 && this.readingAgeMs < SURVEY_INTERVAL_MS;
    if (isAwaitingSample && !this.isFinished) {
      this.emittedCount -= 1;
    }
    this.readingAgeMs = 0;
    this.readingDurationMs = 0;
  }

  private startNextReading(): void {
    if (this.emittedCount === this.readings.length) {
      this.isFinished = true;
      return;
    }
    const rows = this.readings[this.emittedCount];
    this.emittedCount += 1;
    const nextRow = this.readings[this.emittedCount]?.[0];
    this.readingDurationMs = getReadingDurationMs(rows[0], nextRow);
    emitRecordedReading(this.hardware, rows, this.clock.getUptimeMs());
  }
}
