// Runs the app's recording services on the simulated environment.
import { SurveyArchive } from '../../../src/services/archive/SurveyArchive';
import { createRecordingServices } from '../../../src/services/recording/createRecordingServices';
import { createTestPlatform } from '../../../test/createTestPlatform';
import { createTestContext, listReadings } from '../../../test/storage';
import { SimulatedClock } from '../SimulatedClock';
import { SimulatedEnvironment } from '../SimulatedEnvironment';
import { SimulatedForegroundService } from '../SimulatedForegroundService';

export function createClock(storage = createTestPlatform().keyValueStore) {
  return new SimulatedClock(storage, () => new Promise(setImmediate));
}

/** Starts a 1 s survey. */
export async function startSimulatedSurvey(signalType, settings = {}) {
  const storage = createTestPlatform().keyValueStore;
  const clock = createClock(storage);
  const environment = new SimulatedEnvironment(clock, storage);
  environment.store.setState(settings);
  environment.startSimulation();
  const context = createTestContext({
    ...environment.getSources(),
    clock,
    device: environment.hardware.device,
    foregroundService: new SimulatedForegroundService(environment),
  });
  const { surveyRecorder, liveSurveyStore, startRecordingServices } =
    createRecordingServices(context, new SurveyArchive(context));
  await startRecordingServices();
  await surveyRecorder.startSurvey(signalType, 1);
  return {
    clock,
    surveyRecorder,
    liveSurveyStore,
    simulationStore: environment.store,
    listSavedReadings: () =>
      listReadings(context.database, liveSurveyStore.getState().survey.id),
  };
}
