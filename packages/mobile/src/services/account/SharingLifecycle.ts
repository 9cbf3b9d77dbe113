// Connects the sharing services to launch, connectivity and changes of account
// or fleet.
import type { AccountStore } from '../../stores/accountStore';
import type { FleetStore } from '../../stores/fleetStore';
import { runInBackground } from '../api/backgroundTask';
import type { FleetMembership } from '../fleet/FleetMembership';
import { deleteInvitation } from '../fleet/invitationStorage';
import type { RemoteHeatSource } from '../heatmap/RemoteHeatSource';
import type { ServiceContext } from '../ServiceContext';
import type { CommunityContributor } from '../upload/CommunityContributor';
import type { FleetUploadService } from '../upload/FleetUploadService';
import type { UploadQueue } from '../upload/UploadQueue';
import type { AccountService } from './AccountService';
import type { SessionManager } from './SessionManager';

interface Dependencies {
  accountStore: AccountStore;
  fleetStore: FleetStore;
  sessionManager: SessionManager;
  accountService: AccountService;
  membership: FleetMembership;
  uploadQueue: UploadQueue;
  fleetUploadService: FleetUploadService;
  communityContributor: CommunityContributor;
  remoteHeatSource: RemoteHeatSource;
}

export class SharingLifecycle {
  private isStarted = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly dependencies: Dependencies
  ) {}

  async startServices(): Promise<void> {
    const { sessionManager, uploadQueue } = this.dependencies;
    if (!this.isStarted) {
      this.isStarted = true;
      // Finishes a clean-up that a kill interrupted or a reinstall skipped.
      if (sessionManager.getUserId() === null) {
        runInBackground(sessionManager.deleteOrphanedToken());
        runInBackground(this.resetAccountState());
      }
      this.deleteInaccessibleData();
      this.addListeners();
      this.synchronizeWithServer();
    }
    await uploadQueue.publishItems();
  }

  private addListeners(): void {
    const { events, platform, settingsStore } = this.context;
    const {
      accountStore,
      fleetStore,
      uploadQueue,
      fleetUploadService,
      communityContributor,
    } = this.dependencies;

    platform.network.addReconnectListener(() => this.synchronizeWithServer());
    platform.device.addForegroundListener(() => this.synchronizeWithServer());
    events.on('readingSaved', () => communityContributor.checkForNewDay());
    events.on('surveysChanged', () => {
      runInBackground(uploadQueue.publishItems());
      communityContributor.sendDueReadings();
    });
    accountStore.subscribe(({ user }, previous) => {
      if (previous.user && previous.user.id !== user?.id) {
        runInBackground(this.resetAccountState());
        this.deleteInaccessibleData();
      }
      this.synchronizeWithServer();
    });
    fleetStore.subscribe(({ fleet }, previous) => {
      if (fleet?.id !== previous.fleet?.id) {
        this.deleteInaccessibleData();
        runInBackground(uploadQueue.resumeUploads());
        runInBackground(fleetUploadService.refreshUploadTimes());
      }
    });
    settingsStore.subscribe((settings, previous) => {
      if (
        previous.isCommunityContributionEnabled &&
        !settings.isCommunityContributionEnabled
      ) {
        runInBackground(communityContributor.clearQueue());
      }
    });
  }

  /** Without an account, none of these makes a call. */
  private synchronizeWithServer(): void {
    const {
      accountService,
      membership,
      uploadQueue,
      fleetUploadService,
      communityContributor,
    } = this.dependencies;
    runInBackground(accountService.detectAccountDeletion());
    runInBackground(
      membership
        .refreshFleet()
        .then(() => fleetUploadService.refreshUploadTimes())
    );
    runInBackground(uploadQueue.resumeUploads());
    runInBackground(communityContributor.resumeContribution());
  }

  /** A fleet and the consent to contribute belong to one account. */
  private async resetAccountState(): Promise<void> {
    const { membership, communityContributor } = this.dependencies;
    runInBackground(communityContributor.setContributionEnabled(false));
    membership.setFleet(null);
  }

  private deleteInaccessibleData(): void {
    const { membership, remoteHeatSource } = this.dependencies;
    runInBackground(remoteHeatSource.evictInaccessibleLayers());
    if (membership.getFleetId() === null) {
      runInBackground(deleteInvitation(this.context.platform.secureStore));
    }
  }
}
