// The text log of G-NetTrack. docs/other-apps.md describes it.
import type { CsvHeader } from '../../csv/CsvHeader';
import type { ImportFormat } from '../../ImportFormat';
import { GNetTrackReader } from './GNetTrackReader';

/** Columns of the `_events` and `_datatest` files. A main log can have them too. */
const AUXILIARY_FILE_COLUMNS = ['EventType', 'PINGAVG'];
const MAIN_LOG_COLUMNS = ['Operator', 'ARFCN', 'PSC', 'Speed', 'Altitude'];

/** The `_events` and `_datatest` files repeat selected rows of the main log. */
function isAuxiliaryFile(header: CsvHeader): boolean {
  const hasColumn = (column: string): boolean => header.hasColumn(column);
  return (
    AUXILIARY_FILE_COLUMNS.some(hasColumn) &&
    (/_(events|datatest)\./i.test(header.fileName) ||
      !MAIN_LOG_COLUMNS.some(hasColumn))
  );
}

export const G_NET_TRACK_FORMAT: ImportFormat = {
  appName: 'G-NetTrack',
  decimalColumns: ['Latitude', 'Longitude'],
  requiredColumns: ['Longitude', 'Latitude', 'Level'],
  matchesHeader: header =>
    header.hasColumn('NetworkTech') &&
    header.hasColumn('Timestamp') &&
    !isAuxiliaryFile(header),
  createReader: () => new GNetTrackReader(),
};
