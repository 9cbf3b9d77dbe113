// Calibrates light and sound against a reference meter. A survey in progress
// keeps the calibration that it started with.
import { UserFacingError } from '../../../helpers/errors';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { LIGHT_UNITS } from '../../../signals/unitFormatter';
import { createCalibrationStore } from '../../../stores/calibrationStore';
import type { RecordingContext } from '../RecordingContext';
import { TimeBase } from '../TimeBase';
import {
  calculateLightFactor,
  calculateSoundOffsetDb,
  parseReferenceValue,
} from './calibration';

/** The "slow" response of a sound level meter. */
const LIVE_VALUE_INTERVAL_MS = 1000;

type CalibratedSignalType = 'light' | 'sound';

export class Calibrator {
  readonly store = createCalibrationStore();

  constructor(private readonly context: RecordingContext) {}

  /**
   * Requests any permission needed, and keeps the store's value current until
   * the result is called.
   */
  startLiveValue(signalType: CalibratedSignalType): Unsubscribe {
    const { availabilityMonitor } = this.context;
    let isActive = true;
    let stopSampling: Unsubscribe | undefined;
    availabilityMonitor
      .requestSignalAccess(signalType)
      .then(blockReason => {
        if (!isActive) {
          return;
        }
        this.store.setState({ blockReason });
        // A denied permission can be granted while the screen stays open.
        if (blockReason !== 'notSupported') {
          stopSampling = this.startSampling(signalType);
        }
      })
      .catch(() => this.store.setState({ blockReason: 'sensorFailed' }));
    return () => {
      isActive = false;
      stopSampling?.();
      this.store.setState(this.store.getInitialState());
    };
  }

  /**
   * `referenceText` is the meter's value in dB, or in the user's light unit.
   * Throws a UserFacingError to show beside the field.
   */
  applyReference(
    signalType: CalibratedSignalType,
    referenceText: string
  ): void {
    const { settingsStore, platform } = this.context;
    const reference = parseReferenceValue(referenceText);
    const value = this.getUncalibratedValue(signalType);
    if (signalType === 'light') {
      const { sizeLux } = LIGHT_UNITS[settingsStore.getState().lightUnit];
      const referenceLux = reference * sizeLux;
      settingsStore.setState({
        lightCalibrationFactor: calculateLightFactor(referenceLux, value),
      });
    } else if (platform.soundSource) {
      settingsStore.setState({
        soundCalibrationOffsetDb: calculateSoundOffsetDb(
          reference,
          value,
          platform.soundSource.defaultOffsetDb
        ),
      });
    }
  }

  /** Returns what a new survey would record for `uncalibratedValue`. */
  getCalibratedValue(
    signalType: CalibratedSignalType,
    uncalibratedValue: number
  ): number {
    const { settingsStore, platform } = this.context;
    const settings = settingsStore.getState();
    if (signalType === 'light') {
      return uncalibratedValue * (settings.lightCalibrationFactor ?? 1);
    }
    const defaultOffsetDb = platform.soundSource?.defaultOffsetDb ?? 0;
    const offsetDb = settings.soundCalibrationOffsetDb ?? defaultOffsetDb;
    return uncalibratedValue - defaultOffsetDb + offsetDb;
  }

  resetCalibration(signalType: CalibratedSignalType): void {
    this.context.settingsStore.setState(
      signalType === 'light'
        ? { lightCalibrationFactor: null }
        : { soundCalibrationOffsetDb: null }
    );
  }

  private startSampling(signalType: CalibratedSignalType): Unsubscribe {
    const { platform, availabilityMonitor, startSampler } = this.context;
    const sampler = startSampler(signalType, new TimeBase(platform.clock));
    const stopTicker = platform.clock.startTicker(
      LIVE_VALUE_INTERVAL_MS,
      async () => {
        const { measurement = null, blockReason = null } =
          await sampler.takeSample();
        const { signalBlockReasons } = availabilityMonitor.store.getState();
        this.store.setState({
          uncalibratedMeasurement: measurement,
          blockReason: signalBlockReasons[signalType] ?? blockReason,
        });
      }
    );
    return () => {
      stopTicker();
      sampler.stopSampling();
    };
  }

  private getUncalibratedValue(signalType: CalibratedSignalType): number {
    const measurement = this.store.getState().uncalibratedMeasurement;
    if (measurement?.type !== signalType || measurement.value === null) {
      throw new UserFacingError(
        'This phone has no value yet. Wait for one and try again.'
      );
    }
    if (measurement.readingStatus !== 'fresh') {
      throw new UserFacingError(
        'The light sensor is covered or at its limit. Uncover it, keep out of direct sun and try again.'
      );
    }
    return measurement.value;
  }
}
