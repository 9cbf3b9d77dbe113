// Builds the shared sensors of this phone, and starts samplers on them.
import type { SignalType } from '@wavetrail/shared';

import type { Survey } from '../../../models/survey';
import type { Platform } from '../../../platform/Platform';
import { CellularSampler } from '../cellular/CellularSampler';
import { LightSampler } from '../light/LightSampler';
import { LightSensor, type LightSensorState } from '../light/LightSensor';
import { BleSampler } from '../scans/BleSampler';
import { createBleStream } from '../scans/createBleStream';
import { WifiSampler } from '../scans/WifiSampler';
import { WifiScanner } from '../scans/WifiScanner';
import { createSoundStream } from '../sound/createSoundStream';
import { SoundSampler } from '../sound/SoundSampler';
import type { TimeBase } from '../TimeBase';
import type { SignalSampler } from './SignalSampler';

type Calibration = Pick<
  Survey,
  'lightCalibrationFactor' | 'soundCalibrationOffsetDb'
>;

/** Without `calibration`, light and sound values are uncalibrated. */
export type SamplerFactory = (
  signalType: SignalType,
  timeBase: TimeBase,
  calibration?: Calibration
) => SignalSampler;

export function createSamplerFactory(
  platform: Platform,
  onLightState: (state: LightSensorState) => void
): SamplerFactory {
  const { clock, cellSource, wifiSource, bleSource, soundSource, lightSource } =
    platform;
  const wifiScanner = wifiSource && new WifiScanner(wifiSource, clock);
  const bleStream = bleSource && createBleStream(bleSource, clock);
  const soundStream = soundSource && createSoundStream(soundSource, clock);
  const lightSensor =
    lightSource && new LightSensor(lightSource, clock, onLightState);

  return (signalType, timeBase, calibration) => {
    if (signalType === 'cellular' && cellSource) {
      return new CellularSampler(cellSource, timeBase, platform.device.model);
    }
    if (signalType === 'wifi' && wifiScanner) {
      return new WifiSampler(wifiScanner, timeBase);
    }
    if (signalType === 'ble' && bleSource && bleStream) {
      return new BleSampler(bleSource, bleStream, timeBase);
    }
    if (signalType === 'sound' && soundSource && soundStream) {
      const offsetDb =
        calibration?.soundCalibrationOffsetDb ?? soundSource.defaultOffsetDb;
      return new SoundSampler(soundStream, timeBase, offsetDb);
    }
    if (signalType === 'light' && lightSensor) {
      const factor = calibration?.lightCalibrationFactor ?? 1;
      return new LightSampler(lightSensor, timeBase, factor);
    }
    throw new Error(`The platform has no source for signalType ${signalType}.`);
  };
}
