// What an upload would share, and the uploads that the fleet already holds.
import type { FleetSurvey } from '@wavetrail/shared';

import { isInExclusionZone } from '../../models/exclusionZone';
import type { FleetUpload } from '../../models/fleetUpload';
import { deleteFleetSurvey, listFleetSurveys } from '../api/fleetUploadApi';
import { readSurveyPages } from '../database/readingQueries';
import { updateSurvey } from '../database/surveys';
import type { FleetMembership, FleetSession } from '../fleet/FleetMembership';
import type { ServiceContext } from '../ServiceContext';
import { listExclusionZones } from './exclusionZones';
import {
  listUploadedSurveys,
  storeFleetUploadTimes,
  type UploadedSurvey,
} from './fleetUploadTimes';
import type { UploadQueue } from './UploadQueue';
import { isUploadable } from './uploadRequest';

/** The three counts add up to the survey's reading count. */
export interface UploadPreview {
  sharedReadingCount: number;
  /** Inside an exclusion zone. */
  excludedReadingCount: number;
  /** Stale or occluded readings other than cellular, and empty scans. */
  unusableReadingCount: number;
  /** The uploaded surveys, such as snapshots, that hold an excluded reading. */
  affectedUploads: UploadedSurvey[];
}

export class FleetUploadService {
  constructor(
    private readonly context: ServiceContext,
    private readonly membership: FleetMembership,
    private readonly uploadQueue: UploadQueue
  ) {}

  async previewUpload(surveyId: string): Promise<UploadPreview> {
    const { database } = this.context;
    const zones = await listExclusionZones(database);
    const excludedReadingIds: string[] = [];
    let sharedReadingCount = 0;
    let unusableReadingCount = 0;
    await readSurveyPages(database, surveyId, readings => {
      for (const reading of readings) {
        if (isInExclusionZone(reading, zones)) {
          excludedReadingIds.push(reading.id);
        } else if (isUploadable(reading)) {
          sharedReadingCount += 1;
        } else {
          unusableReadingCount += 1;
        }
      }
    });
    return {
      sharedReadingCount,
      excludedReadingCount: excludedReadingIds.length,
      unusableReadingCount,
      affectedUploads: await listUploadedSurveys(database, excludedReadingIds),
    };
  }

  /** Marks exactly the surveys whose upload the user's fleet holds. */
  async refreshUploadTimes(): Promise<void> {
    if (this.membership.getFleetId() === null) {
      return storeFleetUploadTimes(this.context, []);
    }
    await this.runExclusively(async ({ client, fleetId, userId }) => {
      const uploads = await listFleetSurveys(client, fleetId, userId);
      if (fleetId === this.membership.getFleetId()) {
        await storeFleetUploadTimes(this.context, uploads);
      }
    });
  }

  /** The survey that started last comes first. */
  async listUploads(): Promise<FleetUpload[]> {
    const surveys = await this.membership.runInFleet(({ client, fleetId }) =>
      listFleetSurveys(client, fleetId)
    );
    return surveys.map(survey => ({ ...survey, source: 'fleet' }));
  }

  async countOwnUploads(): Promise<number> {
    const surveys = await this.membership.runInFleet(
      ({ client, fleetId, userId }) => listFleetSurveys(client, fleetId, userId)
    );
    return surveys.length;
  }

  /** A member withdraws their own upload, and the owner anyone's. */
  async withdrawUpload({ id, uploadedBy }: FleetSurvey): Promise<void> {
    const { database, events } = this.context;
    await this.runExclusively(async ({ client, fleetId, userId }) => {
      const isOwnUpload = uploadedBy.uid === userId;
      if (isOwnUpload) {
        // Its next request would list the survey again.
        await this.uploadQueue.cancelUpload(id);
      }
      await deleteFleetSurvey(client, fleetId, id, uploadedBy.uid);
      if (isOwnUpload) {
        await database.runTransaction(transaction =>
          updateSurvey(transaction, id, { fleetUploadedAt: null })
        );
      }
    });
    events.emit('surveysChanged');
    events.emit('heatChanged');
  }

  /** No upload, withdrawal or refresh of this phone overlaps `operation`. */
  private runExclusively(
    operation: (session: FleetSession) => Promise<void>
  ): Promise<void> {
    return this.uploadQueue.runBetweenSteps(() =>
      this.membership.runInFleet(operation)
    );
  }
}
