// The data that the fake API holds in memory.
import type {
  BoundingBox,
  CommunityTotal,
  FleetMember,
  FleetReadingFilter,
  MemberActivity,
  SignalType,
  UploadedReading,
  UploadRequest,
  User,
} from '@wavetrail/shared';
import { max } from 'd3-array';

export interface StoredAccount {
  user: User;
  password: string;
  joinFailureCount: number;
  joinLockedUntil: number;
}

export type StoredReading = UploadedReading & { signalType: SignalType };

export type StoredMember = Omit<FleetMember, keyof MemberActivity>;

export interface StoredUpload {
  survey: UploadRequest['survey'];
  uploadedBy: { uid: string; displayName: string };
  /** The UTC day of the last request. */
  uploadDate: string;
  bounds: BoundingBox | null;
  readingsById: Map<string, StoredReading>;
}

export interface StoredFleet {
  id: string;
  name: string;
  fleetToken: string;
  pin: string;
  members: StoredMember[];
  /** The upload that was created last is first. */
  uploads: StoredUpload[];
}

export class FakeApiState {
  accounts: StoredAccount[] = [];
  sessions: { sessionToken: string; account: StoredAccount }[] = [];
  fleets: StoredFleet[] = [];
  communityCells: CommunityTotal[] = [];
  communityBatchIds = new Set<string>();
}

/** Returns each reading once, however many uploads hold it. */
export function listFleetReadings({
  uploads,
}: Pick<StoredFleet, 'uploads'>): StoredReading[] {
  const entries = uploads.flatMap(upload => [...upload.readingsById]);
  return [...new Map(entries).values()];
}

export function selectUploads(
  fleet: StoredFleet,
  { uploadedBy, surveyId }: FleetReadingFilter
): StoredUpload[] {
  return fleet.uploads.filter(
    upload =>
      (!uploadedBy || upload.uploadedBy.uid === uploadedBy) &&
      (!surveyId || upload.survey.id === surveyId)
  );
}

/** Returns the number of deleted uploads. */
export function deleteUploads(
  fleet: StoredFleet,
  filter: FleetReadingFilter
): number {
  const deletedUploads = selectUploads(fleet, filter);
  fleet.uploads = fleet.uploads.filter(
    upload => !deletedUploads.includes(upload)
  );
  return deletedUploads.length;
}

export function getMemberActivity(
  fleet: StoredFleet,
  uid: string
): MemberActivity {
  const uploads = selectUploads(fleet, { uploadedBy: uid });
  return {
    uploadCount: uploads.length,
    readingCount: listFleetReadings({ uploads }).length,
    lastUploadDate: max(uploads, upload => upload.uploadDate) ?? null,
  };
}
