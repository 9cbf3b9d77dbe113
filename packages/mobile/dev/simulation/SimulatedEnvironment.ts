// Feeds the fake sources from the town or from a loaded recording.
import type { Clock } from '../../src/platform/Clock';
import type { Platform } from '../../src/platform/Platform';
import type { KeyValueStore } from '../../src/platform/Storage';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import type { LiveSurveyStore } from '../../src/stores/liveSurveyStore';
import { ENTRANCE } from './building/layout';
import { RecordingFeed } from './RecordingFeed';
import { SimulatedHardware } from './SimulatedHardware';
import { createSimulationStore, type SimulationStore } from './simulationStore';
import { TownFeed } from './TownFeed';

/** Several steps fit in the shortest survey interval. */
const STEP_INTERVAL_MS = 250;

type Sources = Pick<Platform, Extract<keyof Platform, `${string}Source`>>;

export class SimulatedEnvironment {
  readonly store: SimulationStore;
  readonly hardware: SimulatedHardware;
  readonly townFeed: TownFeed;
  /** Null while the town is the feed. */
  recordingFeed: RecordingFeed | null = null;
  isSurveyRecording = false;
  private stopTicker: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    storage: KeyValueStore
  ) {
    this.store = createSimulationStore(storage);
    this.hardware = new SimulatedHardware(clock, this.store);
    this.townFeed = new TownFeed(this.hardware, clock, this.store, storage);
  }

  /** iOS gives apps no access to the modem, WiFi scans or the light sensor. */
  getSources(): Sources {
    const { hardware } = this;
    const isAndroid = this.store.getState().operatingSystem === 'android';
    return {
      locationSource: hardware.locationSource,
      cellSource: isAndroid ? hardware.cellSource : null,
      wifiSource: isAndroid ? hardware.wifiSource : null,
      bleSource: hardware.bleSource,
      soundSource: hardware.soundSource,
      lightSource: isAndroid ? hardware.lightSensor.source : null,
    };
  }

  startSimulation(): void {
    this.rewindRecording();
    this.store.subscribe(({ recording }, previous) => {
      if (recording !== previous.recording) {
        this.rewindRecording();
      }
    });
    this.restartTicker();
  }

  /** Starts or pauses the replay of a loaded recording. */
  setSurveyRecording(isSurveyRecording: boolean): void {
    if (isSurveyRecording === this.isSurveyRecording) {
      return;
    }
    this.isSurveyRecording = isSurveyRecording;
    if (isSurveyRecording) {
      // Makes a step follow each of the survey's ticks, at the same instant.
      this.restartTicker();
    } else {
      this.recordingFeed?.pauseReplay();
    }
  }

  /** During an indoor survey, puts the phone where the user last tapped the plan. */
  followIndoorSurveys(liveSurveyStore: LiveSurveyStore): void {
    liveSurveyStore.subscribe(({ survey, planPosition }) => {
      this.townFeed.indoorPosition = survey?.floorPlan
        ? (planPosition ?? ENTRANCE)
        : null;
    });
  }

  rewindRecording(): void {
    const { recording } = this.store.getState();
    this.recordingFeed =
      recording && new RecordingFeed(this.hardware, this.clock, recording.csv);
  }

  private restartTicker(): void {
    this.stopTicker?.();
    this.stopTicker = this.clock.startTicker(STEP_INTERVAL_MS, () => {
      if (this.recordingFeed) {
        this.recordingFeed.runStep(STEP_INTERVAL_MS, this.isSurveyRecording);
      } else {
        this.townFeed.runStep(STEP_INTERVAL_MS);
      }
    });
  }
}
