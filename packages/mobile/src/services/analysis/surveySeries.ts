// Reads the few columns of a survey that Survey Detail needs for every reading.
import { getValueColumn, type Metric } from '@wavetrail/shared';

import type { Reading } from '../../models/reading';
import type { SurveyPoint, TransmitterSummary } from '../../models/series';
import type { SqlConnection } from '../../platform/Storage';
import {
  parseSelectedReading,
  READING_SELECTION,
  type SelectedReading,
} from '../database/readingRows';
import { SURVEY_KEY } from '../database/surveys';

/** With `transmitterId`, the value is that transmitter's RSSI. */
export interface SeriesSelection {
  metric: Metric;
  transmitterId: string | null;
}

export type SeriesRow = Omit<
  SurveyPoint,
  'hasNoSignal' | 'isAfterGap' | 'isHandover' | 'distanceM'
>;

/** Returns up to `pageSize` rows after `previous`, in time order. */
export async function querySeriesPage(
  connection: SqlConnection,
  surveyId: string,
  { metric, transmitterId }: SeriesSelection,
  previous: SeriesRow | undefined,
  pageSize: number
): Promise<SeriesRow[]> {
  const [{ pageJson }] = await connection.execute<{ pageJson: string }>(
    `SELECT json_group_array(json_object(
       'readingKey', readingKey, 't', t, 'lat', lat, 'lon', lon,
       'accuracyM', accuracyM, 'speedMps', speedMps,
       'readingStatus', readingStatus, 'pci', pci,
       'carrier', coalesce(carrier, ''), 'cellId', coalesce(cellId, ''),
       'mcc', coalesce(mcc, ''), 'mnc', coalesce(mnc, ''),
       'daylightPeriod', daylightPeriod, 'nrRsrp', nrRsrp,
       'networkType', coalesce(networkType, 'unknown'),
       'value', CASE
         WHEN ?1 IS NOT NULL THEN (
           SELECT radioDetails.rssi FROM radioDetails
           WHERE radioDetails.readingKey = page.readingKey AND transmitterId = ?1
         )
         ELSE ${getValueColumn(metric)}
       END
     ) ORDER BY t, readingKey) AS pageJson
     FROM (
       SELECT readings.*
       FROM surveyReadings AS links JOIN readings USING (readingKey)
       WHERE surveyKey = ${SURVEY_KEY} AND (links.t, links.readingKey) > (?, ?)
       ORDER BY links.t, links.readingKey LIMIT ?
     ) AS page`,
    [
      transmitterId,
      surveyId,
      previous?.t ?? Number.MIN_SAFE_INTEGER,
      previous?.readingKey ?? 0,
      pageSize,
    ]
  );
  return JSON.parse(pageJson);
}

export async function findReading(
  connection: SqlConnection,
  readingKey: number
): Promise<Reading | null> {
  const [row] = await connection.execute<SelectedReading>(
    `SELECT ${READING_SELECTION} FROM readings WHERE readingKey = ?`,
    [readingKey]
  );
  return row ? parseSelectedReading(row) : null;
}

/** Returns the transmitters of a survey's fresh scans, strongest first. */
export function listTransmitters(
  connection: SqlConnection,
  surveyId: string
): Promise<TransmitterSummary[]> {
  // Beside a single max(), SQLite takes bare columns from the maximum's row.
  return connection.execute<TransmitterSummary>(
    `SELECT transmitterId, frequencyMHz,
      json_group_array(DISTINCT name) FILTER (WHERE name <> '') ->> 0 AS name,
       max(radioDetails.rssi) AS bestRssi, avg(radioDetails.rssi) AS meanRssi,
       readings.t AS strongestAt
     FROM surveyReadings
       JOIN readings USING (readingKey) JOIN radioDetails USING (readingKey)
     WHERE surveyKey = ${SURVEY_KEY} AND readingStatus = 'fresh'
     GROUP BY transmitterId ORDER BY bestRssi DESC, transmitterId`,
    [surveyId]
  );
}
