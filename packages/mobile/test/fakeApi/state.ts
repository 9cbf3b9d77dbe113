// The data that the fake API holds in memory.
import type {
  BoundingBox,
  CommunityCell,
  FleetMember,
  SignalType,
  UploadedReading,
  UploadRequest,
  User,
} from '@wavetrail/shared';

export interface StoredAccount {
  user: User;
  password: string;
  joinFailureCount: number;
  joinLockedUntil: number;
}

export type StoredReading = UploadedReading & { signalType: SignalType };

interface StoredUpload {
  survey: UploadRequest['survey'];
  uploadedBy: { uid: string; displayName: string };
  uploadedAt: string;
  bounds: BoundingBox | null;
  readingsById: Map<string, StoredReading>;
}

export interface StoredFleet {
  id: string;
  name: string;
  fleetToken: string;
  pin: string;
  members: FleetMember[];
  uploads: StoredUpload[];
}

export class FakeApiState {
  accounts: StoredAccount[] = [];
  sessions: { sessionToken: string; account: StoredAccount }[] = [];
  fleets: StoredFleet[] = [];
  communityCells: CommunityCell[] = [];
  communityBatchIds = new Set<string>();
}

/** Returns each reading once, however many uploads hold it. */
export function listFleetReadings(fleet: StoredFleet): StoredReading[] {
  const entries = fleet.uploads.flatMap(upload => [...upload.readingsById]);
  return [...new Map(entries).values()];
}
