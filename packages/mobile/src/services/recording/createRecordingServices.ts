// Wires up everything that records: surveys, background logging, calibration
// and the sensors that they share.
import type { AvailabilityStore } from '../../stores/availabilityStore';
import type { BackgroundLoggingStore } from '../../stores/backgroundLoggingStore';
import type { CalibrationStore } from '../../stores/calibrationStore';
import type { ForegroundServiceStore } from '../../stores/foregroundServiceStore';
import {
  createLightMeterStore,
  type LightMeterStore,
} from '../../stores/lightMeterStore';
import {
  createLiveSurveyStore,
  type LiveSurveyStore,
} from '../../stores/liveSurveyStore';
import type { PositionStore } from '../../stores/positionStore';
import type { RecoveryStore } from '../../stores/recoveryStore';
import type { SurveyArchive } from '../archive/SurveyArchive';
import { FloorPlanEditor } from '../floorPlan/FloorPlanEditor';
import type { ServiceContext } from '../ServiceContext';
import { AvailabilityMonitor } from './availability/AvailabilityMonitor';
import { BackgroundLogger } from './background/BackgroundLogger';
import { Calibrator } from './calibration/Calibrator';
import { ForegroundServiceCoordinator } from './foregroundService/ForegroundServiceCoordinator';
import { getLightMeterState } from './light/lightMeter';
import { LocationTracker } from './location/LocationTracker';
import type { RecordingContext } from './RecordingContext';
import { createSamplerFactory } from './sampling/createSamplerFactory';
import { SurveyRecorder } from './survey/SurveyRecorder';
import { SurveyRecovery } from './survey/SurveyRecovery';

export interface RecordingServices {
  surveyRecorder: SurveyRecorder;
  surveyRecovery: SurveyRecovery;
  floorPlanEditor: FloorPlanEditor;
  backgroundLogger: BackgroundLogger;
  availabilityMonitor: AvailabilityMonitor;
  locationTracker: LocationTracker;
  calibrator: Calibrator;

  liveSurveyStore: LiveSurveyStore;
  lightMeterStore: LightMeterStore;
  recoveryStore: RecoveryStore;
  backgroundLoggingStore: BackgroundLoggingStore;
  availabilityStore: AvailabilityStore;
  positionStore: PositionStore;
  calibrationStore: CalibrationStore;
  foregroundServiceStore: ForegroundServiceStore;

  /** Call it once at launch, or again after a failure. It shows no prompt. */
  startRecordingServices(): Promise<void>;
}

export function createRecordingServices(
  serviceContext: ServiceContext,
  surveyArchive: SurveyArchive
): RecordingServices {
  const { platform } = serviceContext;
  const liveSurveyStore = createLiveSurveyStore();
  const lightMeterStore = createLightMeterStore();
  const availabilityMonitor = new AvailabilityMonitor(platform);
  const locationTracker = new LocationTracker(platform, availabilityMonitor);
  const context: RecordingContext = {
    ...serviceContext,
    surveyArchive,
    floorPlanEditor: new FloorPlanEditor(serviceContext),
    availabilityMonitor,
    locationTracker,
    liveSurveyStore,
    startSampler: createSamplerFactory(serviceContext, lightState => {
      const factor = liveSurveyStore.getState().survey?.lightCalibrationFactor;
      lightMeterStore.setState(getLightMeterState(lightState, factor ?? 1));
    }),
  };
  const surveyRecovery = new SurveyRecovery(context);
  const backgroundLogger = new BackgroundLogger(context);
  const calibrator = new Calibrator(context, lightMeterStore);
  const coordinator = new ForegroundServiceCoordinator(
    context,
    backgroundLogger
  );

  async function startRecordingServices(): Promise<void> {
    // The only step that can reject is first, so a retry adds no listener twice.
    await surveyRecovery.findInterruptedSurveys();
    availabilityMonitor.startMonitoring();
    await availabilityMonitor.refreshAvailability();
    await backgroundLogger.restoreLogging();
    await coordinator.startCoordinating();
  }

  return {
    surveyRecorder: new SurveyRecorder(context),
    surveyRecovery,
    floorPlanEditor: context.floorPlanEditor,
    backgroundLogger,
    availabilityMonitor,
    locationTracker,
    calibrator,
    liveSurveyStore,
    lightMeterStore,
    recoveryStore: surveyRecovery.store,
    backgroundLoggingStore: backgroundLogger.store,
    availabilityStore: availabilityMonitor.store,
    positionStore: locationTracker.store,
    calibrationStore: calibrator.store,
    foregroundServiceStore: coordinator.store,
    startRecordingServices,
  };
}
