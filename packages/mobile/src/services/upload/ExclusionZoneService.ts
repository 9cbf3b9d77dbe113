// The user's exclusion zones. Each request reads them just before it is sent.
import { UserFacingError } from '../../helpers/errors';
import {
  exclusionZoneSchema,
  type ExclusionZone,
} from '../../models/exclusionZone';
import type { Database } from '../database/Database';
import type { Transaction } from '../database/transaction';
import { dequeueReadingsInCircle } from './communityBatches';
import {
  deleteExclusionZone,
  findExclusionCircle,
  listExclusionZones,
  upsertExclusionZone,
} from './exclusionZones';
import { addFormerZoneToUploads } from './queuedUploads';

/**
 * Call before a zone is deleted, moved or resized, so that neither queue sends
 * the readings that it has excluded until now.
 */
async function excludeQueuedReadings(
  transaction: Transaction,
  zoneId: string
): Promise<void> {
  const circle = await findExclusionCircle(transaction, zoneId);
  if (circle) {
    await dequeueReadingsInCircle(transaction, circle);
    await addFormerZoneToUploads(transaction, circle);
  }
}

export class ExclusionZoneService {
  constructor(private readonly database: Database) {}

  listZones(): Promise<ExclusionZone[]> {
    return listExclusionZones(this.database);
  }

  /** Adds `zone`, or replaces the zone that has its id. */
  async saveZone(zone: ExclusionZone): Promise<void> {
    const result = exclusionZoneSchema.safeParse(zone);
    if (!result.success) {
      throw new UserFacingError(result.error.issues[0].message);
    }
    await this.database.runTransaction(async transaction => {
      await excludeQueuedReadings(transaction, zone.id);
      await upsertExclusionZone(transaction, result.data);
    });
  }

  async deleteZone(zoneId: string): Promise<void> {
    await this.database.runTransaction(async transaction => {
      await excludeQueuedReadings(transaction, zoneId);
      await deleteExclusionZone(transaction, zoneId);
    });
    await this.database.eraseDeletedRows();
  }
}
