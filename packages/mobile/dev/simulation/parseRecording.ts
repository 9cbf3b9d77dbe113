// Reads a survey CSV for replay. Unlike the app's import it keeps invalid
// values and inaccurate fixes, so that the recorder has to handle them.
import { SIGNAL_TYPES } from '@wavetrail/shared';
import { groups, sort } from 'd3-array';
import Papa from 'papaparse';
import { z } from 'zod';

const optionalNumberSchema = z
  .string()
  .default('')
  .transform(text => (text === '' ? null : Number(text)))
  .pipe(z.number().nullable());

const rowSchema = z.object({
  t: z.iso.datetime({ offset: true }).transform(Date.parse),
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  accuracy_m: z.coerce.number(),
  type: z.enum(SIGNAL_TYPES),
  value: optionalNumberSchema,
  carrier: z.string(),
  network_type: z.string(),
  cell_id: z.string(),
  rsrp: optionalNumberSchema,
  rsrq: optionalNumberSchema,
  rssi: optionalNumberSchema,
  ap_id: z.string(),
  ap_name: z.string(),
  mcc: z.string().default(''),
  mnc: z.string().default(''),
  tac: optionalNumberSchema,
  pci: optionalNumberSchema,
  arfcn: optionalNumberSchema,
  sinr: optionalNumberSchema,
  frequency_mhz: optionalNumberSchema,
});

export type RecordingRow = z.infer<typeof rowSchema>;

/**
 * Returns the rows of each reading, in time order: one row, or one for each
 * transmitter of a scan. Throws if a row is malformed or none has a position.
 */
export function parseRecording(csv: string): RecordingRow[][] {
  const { data } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  });
  const rows = data.flatMap((record, index) => {
    if (record.lat === '') {
      return [];
    }
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      const column = String(result.error.issues[0].path[0]);
      throw new Error(`Row ${index + 1} has no valid "${column}".`);
    }
    return result.data;
  });
  if (rows.length === 0) {
    throw new Error('The file has no rows with a position.');
  }
  const sortedRows = sort(rows, row => row.t);
  return groups(sortedRows, row => row.t).map(([, readingRows]) => readingRows);
}
