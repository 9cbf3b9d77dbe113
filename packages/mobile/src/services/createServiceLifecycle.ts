// The two operations that span all services: start-up and Clear local data.
import {
  EMPTY_MAP_FILTERS,
  type MapSelectionStore,
} from '../stores/mapSelectionStore';
import { runInBackground } from './api/backgroundTask';
import { migrateLegacyTargets } from './archive/legacyTargets';
import type { SurveyArchive } from './archive/SurveyArchive';
import type { SharingServices } from './createSharingServices';
import { deleteAllUnusedImages } from './floorPlan/planImages';
import type { CarrierTracker } from './heatmap/CarrierTracker';
import type { RecordingServices } from './recording/createRecordingServices';
import type { ServiceContext } from './ServiceContext';

export interface ServiceLifecycle {
  /**
   * Migrates, cleans up and resumes. Every call shares the first one's result,
   * unless that failed.
   */
  startServices(): Promise<void>;
  /** Deletes every survey, queue and cache. Settings and the account stay. */
  clearLocalData(): Promise<void>;
}

interface LifecycleDependencies {
  context: ServiceContext;
  recording: RecordingServices;
  sharing: SharingServices;
  surveyArchive: SurveyArchive;
  carrierTracker: CarrierTracker;
  mapSelectionStore: MapSelectionStore;
}

export function createServiceLifecycle({
  context,
  recording,
  sharing,
  surveyArchive,
  carrierTracker,
  mapSelectionStore,
}: LifecycleDependencies): ServiceLifecycle {
  const { platform } = context;
  let startup: Promise<void> | null = null;

  async function runStartup(): Promise<void> {
    // Clean-up can be long, or fail on a full disk. The app starts regardless.
    runInBackground(surveyArchive.deleteHiddenSurveys());
    runInBackground(platform.fileStorage.deleteTemporaryFiles());
    runInBackground(deleteAllUnusedImages(context));
    await migrateLegacyTargets(context);
    await carrierTracker.loadCarriers();
    runInBackground(platform.storageReserve.reserveSpace());
    await sharing.startSharingServices();
    await recording.startRecordingServices();
  }

  return {
    startServices() {
      startup ??= runStartup().catch(error => {
        startup = null;
        throw error;
      });
      return startup;
    },
    async clearLocalData() {
      await recording.surveyRecorder.abortSurvey();
      await surveyArchive.deleteAllSurveys();
      recording.recoveryStore.setState({ interruptedSurveys: [] });
      await sharing.clearSharingData();
      await platform.fileStorage.deleteTemporaryFiles();
      await deleteAllUnusedImages(context);
      try {
        context.simRegistrationStore.setState({}, true);
        mapSelectionStore.setState(EMPTY_MAP_FILTERS);
      } catch (error) {
        // The disk can still be full, and the surveys are deleted by now.
        console.warn('The key-value store could not be reset.', error);
      }
    },
  };
}
