// Turns the rows of a G-NetTrack log into one reading a second, and gives each
// row that names no carrier the one on which the phone was last registered.
import type { ReportedCarrier } from '@wavetrail/shared';

import { formatCount } from '../../../../helpers/formatNumber';
import type { CsvRow } from '../../csv/CsvRow';
import type { ImportRecord, RecordReader, RowNote } from '../../ImportFormat';
import { getLogToken, getOptionalNumber } from '../common/logFields';
import {
  createCellularMeasurement,
  type SimCells,
} from '../common/loggedCells';
import {
  createFixParser,
  getLoggedTimeMs,
  type LoggedFix,
} from '../common/parseFix';
import { parseSimCells } from './parseSimCells';

const UNKNOWN_CARRIER: ReportedCarrier = { code: '', name: '' };
/** Bounds memory for a log that never names a carrier. */
const MAX_PENDING_SAMPLE_COUNT = 1000;

const REPEATED_SECOND_NOTE: RowNote = {
  severity: 'info',
  formatText: rowCount =>
    `The first row of each second was kept, which leaves out ${formatCount(rowCount, 'row')}.`,
};

const ZERO_SNR_NOTE: RowNote = {
  severity: 'info',
  formatText: readingCount =>
    `SINR was left out of ${formatCount(readingCount, 'reading')}: it was always 0, as on phones that do not measure it.`,
};

const parseFix = createFixParser({
  appName: 'G-NetTrack',
  timeColumn: 'Timestamp',
  defaultTimeZone: 'local',
  latColumn: 'Latitude',
  lonColumn: 'Longitude',
  accuracyColumn: 'Accuracy',
  speedColumn: 'Speed',
  speedScale: 3.6,
});

interface Sample {
  row: CsvRow;
  fix: LoggedFix;
  cells: SimCells;
}

function parseCarrier(row: CsvRow): ReportedCarrier {
  const name = getLogToken(row, 'Operatorname').replace(/^NO_COVERAGE$/i, '');
  // A spreadsheet may have formatted the code as a number, such as 60803.0.
  const code =
    [row.getToken('Operator'), String(getOptionalNumber(row, 'Operator'))].find(
      text => /^\d{5,6}$/.test(text)
    ) ?? '';
  return { code, name };
}

export class GNetTrackReader implements RecordReader {
  private carrier = UNKNOWN_CARRIER;
  /** A log that starts without service names its carrier only later. */
  private readonly pendingSamples: Sample[] = [];
  private readonly surveyIdsByCarrier = new Map<string, string>();
  private hasMeasuredSinr = false;
  private previousReading: { surveyId: string; timeMs: number } | null = null;

  readRecords([row]: CsvRow[]): ImportRecord[] {
    row.assertNotTruncated();
    const sample = { row, fix: parseFix(row), cells: parseSimCells(row) };
    if (sample.cells.servingCell.networkType !== 'none') {
      this.updateCarrier(row);
    }
    this.dropUnmeasuredSinr(sample);
    this.pendingSamples.push(sample);
    const isPending =
      this.carrier === UNKNOWN_CARRIER &&
      this.pendingSamples.length < MAX_PENDING_SAMPLE_COUNT;
    return isPending ? [] : this.flushRecords();
  }

  flushRecords(): ImportRecord[] {
    return this.pendingSamples
      .splice(0)
      .map(sample => this.createRecord(sample));
  }

  /** Some rows omit the name or the code of an unchanged carrier. */
  private updateCarrier(row: CsvRow): void {
    const { code, name } = parseCarrier(row);
    if (
      !['', this.carrier.code].includes(code) ||
      !['', this.carrier.name].includes(name)
    ) {
      this.carrier = { code, name };
    }
  }

  /** An SNR of 0 is a measurement only once the log has had another value. */
  private dropUnmeasuredSinr({ cells: { servingCell }, fix }: Sample): void {
    this.hasMeasuredSinr ||= Boolean(servingCell.sinr);
    if (servingCell.sinr === 0 && !this.hasMeasuredSinr) {
      servingCell.sinr = null;
      fix.notes.push(ZERO_SNR_NOTE);
    }
  }

  /**
   * A new carrier continues the survey, as in roaming. If the time goes back
   * too, the file joins the logs of two phones, and each is a survey.
   */
  private getSurveyId(timeMs: number): string {
    const carrierKey = this.carrier.code || this.carrier.name;
    const previous = this.previousReading;
    const surveyId =
      this.surveyIdsByCarrier.get(carrierKey) ??
      (previous && timeMs >= previous.timeMs
        ? previous.surveyId
        : `${carrierKey}/${timeMs}`);
    this.surveyIdsByCarrier.set(carrierKey, surveyId);
    return surveyId;
  }

  private createRecord({ row, fix, cells }: Sample): ImportRecord {
    const { t, ...fixFields } = fix;
    const timeMs = getLoggedTimeMs(fix);
    // An event, such as a handover, adds a row with the same timestamp.
    if (timeMs === this.previousReading?.timeMs) {
      return { kind: 'ignoredRow', row, note: REPEATED_SECOND_NOTE };
    }
    const surveyId = this.getSurveyId(timeMs);
    this.previousReading = { surveyId, timeMs };
    const measurement = createCellularMeasurement(t, cells, this.carrier, null);
    return { kind: 'reading', row, surveyId, measurement, ...fixFields };
  }
}
