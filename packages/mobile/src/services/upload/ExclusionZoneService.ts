// The user's exclusion zones. Each request reads them just before it is sent.
import { UserFacingError } from '../../helpers/errors';
import {
  exclusionZoneSchema,
  type ExclusionZone,
} from '../../models/exclusionZone';
import type { Database } from '../database/Database';
import {
  deleteExclusionZone,
  listExclusionZones,
  upsertExclusionZone,
} from './exclusionZones';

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
    await this.database.runTransaction(transaction =>
      upsertExclusionZone(transaction, result.data)
    );
  }

  deleteZone(zoneId: string): Promise<void> {
    return this.database.runTransaction(transaction =>
      deleteExclusionZone(transaction, zoneId)
    );
  }
}
