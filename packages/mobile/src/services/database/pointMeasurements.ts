// Reads and writes the pointMeasurements table.
import { UNKNOWN_CELL_DETAIL } from '../../models/cellDetail';
import type { Measurement } from '../../models/reading';
import type { PointMeasurement } from '../../models/survey';
import type { SqlConnection } from '../../platform/Storage';
import { insertRows } from './sql';
import type { Transaction } from './transaction';

type JsonColumn = 'position' | 'planPosition' | 'measurement';
type PointMeasurementRow = Omit<PointMeasurement, JsonColumn> &
  Record<JsonColumn, string>;

/** Matches point measurement ?2 of survey ?1, and other SIMs' of that time and position. */
const ON_EVERY_SIM = `surveyId = ?1 AND id IN (
  SELECT other.id
  FROM pointMeasurements AS own JOIN pointMeasurements AS other USING (surveyId)
  WHERE surveyId = ?1 AND own.id = ?2 AND (
    other.id = own.id OR
    other.planPosition IS own.planPosition AND
    other.measurement ->> 't' = own.measurement ->> 't' AND
    other.measurement ->> '$.cellDetail.simSlot' <>
      own.measurement ->> '$.cellDetail.simSlot'
  )
)`;

/** Inserts point measurements, or updates the label and room of stored ones. */
export function upsertPointMeasurements(
  transaction: Transaction,
  surveyId: string,
  pointMeasurements: PointMeasurement[]
): Promise<void> {
  return insertRows(
    transaction,
    'pointMeasurements',
    [
      'surveyId',
      'id',
      'label',
      'roomName',
      'position',
      'planPosition',
      'measurement',
    ],
    pointMeasurements.map(pointMeasurement => ({
      ...pointMeasurement,
      surveyId,
      position: JSON.stringify(pointMeasurement.position),
      planPosition: JSON.stringify(pointMeasurement.planPosition),
      measurement: JSON.stringify(pointMeasurement.measurement),
    })),
    `ON CONFLICT DO UPDATE
     SET label = excluded.label, roomName = excluded.roomName`
  );
}

/** Sets the label and room on every SIM's measurement of the point. */
export async function relabelPointMeasurement(
  transaction: Transaction,
  surveyId: string,
  { id, label, roomName }: PointMeasurement
): Promise<void> {
  await transaction.execute(
    `UPDATE pointMeasurements SET label = ?3, roomName = ?4 WHERE ${ON_EVERY_SIM}`,
    [surveyId, id, label, roomName]
  );
}

/** Deletes every SIM's measurement of the point. */
export async function deletePointMeasurement(
  transaction: Transaction,
  surveyId: string,
  pointMeasurementId: string
): Promise<void> {
  await transaction.execute(
    `DELETE FROM pointMeasurements WHERE ${ON_EVERY_SIM}`,
    [surveyId, pointMeasurementId]
  );
}

/** Stored JSON lacks the cellular fields that were added after it was written. */
function parseMeasurement(json: string): Measurement {
  const measurement: Measurement = JSON.parse(json);
  if (measurement.type === 'cellular') {
    measurement.cellDetail = {
      ...UNKNOWN_CELL_DETAIL,
      ...measurement.cellDetail,
    };
  }
  return measurement;
}

/** Returns a survey's point measurements, oldest first. */
export async function listPointMeasurements(
  connection: SqlConnection,
  surveyId: string
): Promise<PointMeasurement[]> {
  const rows = await connection.execute<PointMeasurementRow>(
    `SELECT id, label, roomName, position, planPosition, measurement
     FROM pointMeasurements
     WHERE surveyId = ? ORDER BY measurement ->> 't', rowid`,
    [surveyId]
  );
  return rows.map(row => ({
    ...row,
    position: JSON.parse(row.position),
    planPosition: JSON.parse(row.planPosition),
    measurement: parseMeasurement(row.measurement),
  }));
}

/** Returns the rooms of a survey's point measurements but `pointMeasurementId`. */
export async function listOtherRoomNames(
  connection: SqlConnection,
  surveyId: string,
  pointMeasurementId: string
): Promise<(string | null)[]> {
  const rows = await connection.execute<{ roomName: string | null }>(
    'SELECT DISTINCT roomName FROM pointMeasurements WHERE surveyId = ? AND id <> ?',
    [surveyId, pointMeasurementId]
  );
  return rows.map(row => row.roomName);
}
