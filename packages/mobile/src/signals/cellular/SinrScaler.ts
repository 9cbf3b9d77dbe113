// Undoes an LTE SINR that the modem reports in tenths of a dB. A small value does
// not show its scale, so the scale is inferred from earlier values.
import type { ModemReport, RawSignal } from '../../platform/CellSource';

/** The top of Android's range for LTE. */
const MAX_SINR_DB = 30;
/** One value, however often it repeats, can be a sentinel. */
const MIN_DISTINCT_VALUE_COUNT = 2;

class ScaleDetector {
  private readonly tenthsValues = new Set<number>();

  scaleSignal<Signal extends RawSignal>(signal: Signal): Signal {
    const { sinr } = signal;
    if (sinr === null || Math.abs(sinr) > 10 * MAX_SINR_DB) {
      return signal;
    }
    if (Math.abs(sinr) > MAX_SINR_DB) {
      this.tenthsValues.add(sinr);
    }
    const isInTenths =
      this.tenthsValues.has(sinr) ||
      this.tenthsValues.size >= MIN_DISTINCT_VALUE_COUNT;
    return isInTenths ? { ...signal, sinr: sinr / 10 } : signal;
  }
}

/** A modem can use one scale in its cells and another in its signal strength. */
export class SinrScaler {
  private readonly cellDetector = new ScaleDetector();
  private readonly signalDetector = new ScaleDetector();

  scaleReport(report: ModemReport): ModemReport {
    const { cells, lteSignal } = report;
    return {
      ...report,
      cells: cells.map(cell =>
        cell.networkType === 'LTE' ? this.cellDetector.scaleSignal(cell) : cell
      ),
      lteSignal: lteSignal && this.signalDetector.scaleSignal(lteSignal),
    };
  }
}
