// Reads and writes the exclusionZones table.
import type {
  ExclusionCircle,
  ExclusionZone,
} from '../../models/exclusionZone';
import type { SqlConnection } from '../../platform/Storage';
import type { Transaction } from '../database/transaction';

export function listExclusionZones(
  connection: SqlConnection
): Promise<ExclusionZone[]> {
  return connection.execute<ExclusionZone>(
    `SELECT id, name, lat, lon, radiusM FROM exclusionZones
     ORDER BY name COLLATE NOCASE, id`
  );
}

export async function findExclusionCircle(
  connection: SqlConnection,
  zoneId: string
): Promise<ExclusionCircle | null> {
  const [circle] = await connection.execute<ExclusionCircle>(
    'SELECT lat, lon, radiusM FROM exclusionZones WHERE id = ?',
    [zoneId]
  );
  return circle ?? null;
}

export async function upsertExclusionZone(
  transaction: Transaction,
  { id, name, lat, lon, radiusM }: ExclusionZone
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO exclusionZones (id, name, lat, lon, radiusM)
     VALUES (?, ?, ?, ?, ?)`,
    [id, name, lat, lon, radiusM]
  );
}

export async function deleteExclusionZone(
  transaction: Transaction,
  zoneId: string
): Promise<void> {
  await transaction.execute('DELETE FROM exclusionZones WHERE id = ?', [
    zoneId,
  ]);
}
