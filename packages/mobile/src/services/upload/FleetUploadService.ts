// What an upload would share, and the uploads that the fleet already holds.
import type { FleetSurvey } from '@wavetrail/shared';

import { isInExclusionZone } from '../../models/exclusionZone';
import { hasErrorCode } from '../api/ApiError';
import { deleteFleetSurvey, listFleetSurveys } from '../api/fleetUploadApi';
import { readSurveyPages } from '../database/readingQueries';
import type { FleetMembership } from '../fleet/FleetMembership';
import type { ServiceContext } from '../ServiceContext';
import { listExclusionZones } from './exclusionZones';
import { clearFleetUploadTimes } from './queuedUploads';
import type { UploadQueue } from './UploadQueue';
import { isUploadable } from './uploadRequest';

/** The three counts add up to the survey's reading count. */
export interface UploadPreview {
  sharedReadingCount: number;
  /** Inside an exclusion zone. */
  excludedReadingCount: number;
  /** Stale or occluded readings other than cellular, and empty scans. */
  unusableReadingCount: number;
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
    const preview = {
      sharedReadingCount: 0,
      excludedReadingCount: 0,
      unusableReadingCount: 0,
    };
    await readSurveyPages(database, surveyId, readings => {
      for (const reading of readings) {
        if (isInExclusionZone(reading, zones)) {
          preview.excludedReadingCount += 1;
        } else if (isUploadable(reading)) {
          preview.sharedReadingCount += 1;
        } else {
          preview.unusableReadingCount += 1;
        }
      }
    });
    return preview;
  }

  listUploads(): Promise<FleetSurvey[]> {
    return this.membership.runInFleet(({ client, fleetId }) =>
      listFleetSurveys(client, fleetId)
    );
  }

  /** A member withdraws their own upload, and the owner anyone's. */
  withdrawUpload(upload: FleetSurvey): Promise<void> {
    const { database, events } = this.context;
    return this.membership.runInFleet(async ({ client, fleetId, userId }) => {
      const isOwnUpload = upload.uploadedBy.uid === userId;
      if (isOwnUpload) {
        // A request that arrived after the deletion would list it again.
        await this.uploadQueue.cancelUpload(upload.id);
        await this.uploadQueue.waitForCurrentRequest();
      }
      await deleteFleetSurvey(client, fleetId, upload).catch(error => {
        // An earlier attempt, or the owner, has withdrawn it already.
        if (!hasErrorCode(error, 'notFound')) {
          throw error;
        }
      });
      if (isOwnUpload) {
        await database.runTransaction(transaction =>
          clearFleetUploadTimes(transaction, [upload.id])
        );
      }
      events.emit('surveysChanged');
      events.emit('heatChanged');
    });
  }
}
