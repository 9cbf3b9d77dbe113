// Calibrates light and sound against a reference meter. A survey in progress
// keeps the calibration that it started with.
import { UserFacingError } from '../../../helpers/errors';
import type { AmbientType } from '../../../models/calibration';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { assertPhoneLevel } from '../../../signals/light/lightCalibration';
import { SIGNAL_DEFINITIONS } from '../../../signals/signalDefinitions';
import { getDisplayUnit } from '../../../signals/unitFormatter';
import { createCalibrationStore } from '../../../stores/calibrationStore';
import type { LightMeterStore } from '../../../stores/lightMeterStore';
import type { RecordingContext } from '../RecordingContext';
import { TimeBase } from '../TimeBase';
import { parseReferenceValue } from './parseReferenceValue';

/** The "slow" response of a sound level meter. */
const LIVE_VALUE_INTERVAL_MS = 1000;

export class Calibrator {
  readonly store = createCalibrationStore();

  constructor(
    private readonly context: RecordingContext,
    private readonly lightMeterStore: LightMeterStore
  ) {}

  /**
   * Requests any permission needed, and keeps the store's value current until
   * the result is called.
   */
  startLiveValue(signalType: AmbientType): Unsubscribe {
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
  applyReference(signalType: AmbientType, referenceText: string): void {
    const { settingsStore, platform } = this.context;
    const { calibration } = SIGNAL_DEFINITIONS[signalType];
    const unit = getDisplayUnit(signalType, settingsStore.getState().lightUnit);
    const correction = calibration.calculateCorrection(
      parseReferenceValue(referenceText) * unit.size,
      this.getUncalibratedValue(signalType),
      calibration.getDefaultCorrection(platform)
    );
    settingsStore.setState({ [calibration.field]: correction });
  }

  /** Returns what a new survey would record for `uncalibratedValue`. */
  getCalibratedValue(
    signalType: AmbientType,
    uncalibratedValue: number
  ): number {
    const { settingsStore, platform } = this.context;
    const { calibration } = SIGNAL_DEFINITIONS[signalType];
    const defaultCorrection = calibration.getDefaultCorrection(platform);
    return calibration.applyCorrection(
      uncalibratedValue,
      settingsStore.getState()[calibration.field] ?? defaultCorrection,
      defaultCorrection
    );
  }

  resetCalibration(signalType: AmbientType): void {
    const { calibration } = SIGNAL_DEFINITIONS[signalType];
    this.context.settingsStore.setState({ [calibration.field]: null });
  }

  private startSampling(signalType: AmbientType): Unsubscribe {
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

  private getUncalibratedValue(signalType: AmbientType): number {
    const measurement = this.store.getState().uncalibratedMeasurement;
    if (measurement?.readingStatus === 'outOfRange') {
      throw new UserFacingError(
        'This level is outside the range that Wavetrail measures. Calibrate at a moderate level.'
      );
    }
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
    if (measurement.type === 'light') {
      assertPhoneLevel(this.lightMeterStore.getState().tiltDegrees);
    }
    return measurement.value;
  }
}
