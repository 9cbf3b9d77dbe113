// Reads the few columns of a survey that Survey Detail needs for every reading.
import { getValueColumn, type Metric } from '@wavetrail/shared';

import { DEFAULT_SIM_SLOT, type Reading } from '../../models/reading';
import type { SurveyPoint, TransmitterSummary } from '../../models/series';
import type { Survey } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import {
  ABOVE_RANGE_RSSI,
  buildScanLevelSql,
  parseSelectedReading,
  RADIO_DETAIL_RSSI,
  READING_SELECTION,
  type SelectedReading,
} from '../database/readingRows';
import { SURVEY_KEY } from '../database/surveys';

export type SeriesRow = Omit<
  SurveyPoint,
  'hasNoSignal' | 'isAfterGap' | 'isHandover' | 'distanceM' | 'durationMs'
> & {
  /** The value of the primary metric, to which a target applies. */
  primaryValue: number | null;
};

/** The SQL for getNeighborRsrp, over an array of NeighborTuple. */
const NEIGHBOR_RSRP = `CASE WHEN neighborCells IS NOT NULL THEN (
  SELECT max(tuples.value ->> 3) FROM json_each(neighborCells) AS tuples
  WHERE tuples.value ->> 0 IN ('LTE', 'NR')
) END`;

/** Returns up to `pageSize` rows after `previous`, in time order. */
export async function querySeriesPage(
  connection: SqlConnection,
  { id: surveyId, followedSource }: Survey,
  metric: Metric,
  previous: SeriesRow | undefined,
  pageSize: number
): Promise<SeriesRow[]> {
  const levelSql = buildScanLevelSql('page', followedSource);
  const [{ pageJson }] = await connection.execute<{ pageJson: string }>(
    `SELECT json_group_array(json_object(
       'readingKey', readingKey, 't', t, 'lat', lat, 'lon', lon,
       'accuracyM', accuracyM, 'speedMps', speedMps,
       'readingStatus', readingStatus, 'pci', pci,
       'carrier', coalesce(carrier, ''), 'cellId', coalesce(cellId, ''),
       'mcc', coalesce(mcc, ''), 'mnc', coalesce(mnc, ''),
       'daylightPeriod', daylightPeriod, 'nrRsrp', nrRsrp,
       'networkType', coalesce(networkType, 'unknown'),
       'sinr', sinr, 'arfcn', arfcn, 'bandHint', bandHint,
       'simSlot', coalesce(simSlot, ${DEFAULT_SIM_SLOT}),
       'neighborRsrp', ${NEIGHBOR_RSRP},
       'isAboveRange', iif(
         ${levelSql.isAboveRange}, json('true'), json('false')
       ),
       'primaryValue', value,
       'value', ${followedSource ? levelSql.followedValue : getValueColumn(metric)}
     ) ORDER BY t, readingKey) AS pageJson
     FROM (
       SELECT readings.*
       FROM surveyReadings AS links JOIN readings USING (readingKey)
       WHERE surveyKey = ${SURVEY_KEY} AND (links.t, links.readingKey) > (?, ?)
       ORDER BY links.t, links.readingKey LIMIT ?
     ) AS page`,
    [
      levelSql.parameter,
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
       nullif(max(radioDetails.rssi), ${ABOVE_RANGE_RSSI}) AS bestRssi,
       avg(${RADIO_DETAIL_RSSI}) AS meanRssi, readings.t AS strongestAt
     FROM surveyReadings
       JOIN readings USING (readingKey) JOIN radioDetails USING (readingKey)
     WHERE surveyKey = ${SURVEY_KEY} AND readingStatus <> 'stale'
     GROUP BY transmitterId ORDER BY bestRssi DESC NULLS FIRST, transmitterId`,
    [surveyId]
  );
}
