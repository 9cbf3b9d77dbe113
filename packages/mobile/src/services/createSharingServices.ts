// Builds the services for accounts, fleets, uploads and the community layer.
import { createAccountStore, type AccountStore } from '../stores/accountStore';
import { createFleetStore, type FleetStore } from '../stores/fleetStore';
import {
  createUploadQueueStore,
  type UploadQueueStore,
} from '../stores/uploadQueueStore';
import { AccountService } from './account/AccountService';
import { SessionManager } from './account/SessionManager';
import { SharingLifecycle } from './account/SharingLifecycle';
import { FleetMembership } from './fleet/FleetMembership';
import { FleetOwnerService } from './fleet/FleetOwnerService';
import { FleetService } from './fleet/FleetService';
import { RemoteHeatSource } from './heatmap/RemoteHeatSource';
import type { ServiceContext } from './ServiceContext';
import { CommunityContributor } from './upload/CommunityContributor';
import { ExclusionZoneService } from './upload/ExclusionZoneService';
import { FleetUploadService } from './upload/FleetUploadService';
import { UploadQueue } from './upload/UploadQueue';

export interface SharingServices {
  accountStore: AccountStore;
  fleetStore: FleetStore;
  uploadQueueStore: UploadQueueStore;
  accountService: AccountService;
  fleetService: FleetService;
  fleetOwnerService: FleetOwnerService;
  fleetUploadService: FleetUploadService;
  uploadQueue: UploadQueue;
  communityContributor: CommunityContributor;
  exclusionZoneService: ExclusionZoneService;
  remoteHeatSource: RemoteHeatSource;
  /** Call at launch. Resumes the queues without waiting for the network. */
  startSharingServices(): Promise<void>;
  /** Empties the queues and caches. The account and exclusion zones stay. */
  clearSharingData(): Promise<void>;
}

export function createSharingServices(
  context: ServiceContext
): SharingServices {
  const { platform, database } = context;
  const accountStore = createAccountStore(platform.keyValueStore);
  const fleetStore = createFleetStore(platform.keyValueStore);
  const uploadQueueStore = createUploadQueueStore();
  const sessionManager = new SessionManager(platform, accountStore);
  const accountService = new AccountService(context, sessionManager);
  const membership = new FleetMembership(sessionManager, fleetStore);
  const uploadQueue = new UploadQueue(
    context,
    sessionManager,
    membership,
    uploadQueueStore
  );
  const fleetUploadService = new FleetUploadService(
    context,
    membership,
    uploadQueue
  );
  const communityContributor = new CommunityContributor(
    context,
    sessionManager
  );
  const remoteHeatSource = new RemoteHeatSource(
    context,
    sessionManager,
    membership
  );
  const lifecycle = new SharingLifecycle(context, {
    accountStore,
    fleetStore,
    sessionManager,
    accountService,
    membership,
    uploadQueue,
    fleetUploadService,
    communityContributor,
    remoteHeatSource,
  });

  return {
    accountStore,
    fleetStore,
    uploadQueueStore,
    accountService,
    fleetService: new FleetService(context, sessionManager, membership),
    fleetOwnerService: new FleetOwnerService(platform, membership, fleetStore),
    fleetUploadService,
    uploadQueue,
    communityContributor,
    exclusionZoneService: new ExclusionZoneService(database),
    remoteHeatSource,
    startSharingServices: () => lifecycle.startServices(),
    async clearSharingData() {
      await uploadQueue.clearUploads();
      await communityContributor.clearQueue();
      await remoteHeatSource.clearCache();
    },
  };
}
