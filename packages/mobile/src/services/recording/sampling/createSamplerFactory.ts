// Builds the shared sensors of this phone, and starts samplers on them.
import type { SignalType } from '@wavetrail/shared';

import type { Calibration } from '../../../models/calibration';
import type { ServiceContext } from '../../ServiceContext';
import { CellularSampler } from '../cellular/CellularSampler';
import { Modem } from '../cellular/Modem';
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

interface SamplerOptions {
  /** If true, the sampler requests no WiFi scan while scans are throttled. */
  isPassive: boolean;
}

/** Without `calibration`, light and sound values are uncalibrated. */
export type SamplerFactory = (
  signalType: SignalType,
  timeBase: TimeBase,
  calibration?: Calibration,
  options?: SamplerOptions
) => SignalSampler;

/** Returns null if the phone has no source for the signal type. */
type SamplerStarter = (
  timeBase: TimeBase,
  calibration?: Calibration,
  options?: SamplerOptions
) => SignalSampler | null;

export function createSamplerFactory(
  context: ServiceContext,
  onLightState: (state: LightSensorState) => void
): SamplerFactory {
  const { clock, cellSource, wifiSource, bleSource, soundSource, lightSource } =
    context.platform;
  const modem = cellSource && new Modem(cellSource, context);
  const wifiScanner = wifiSource && new WifiScanner(wifiSource, clock);
  const bleStream = bleSource && createBleStream(bleSource, clock);
  const soundStream = soundSource && createSoundStream(soundSource, clock);
  const lightSensor =
    lightSource && new LightSensor(lightSource, clock, onLightState);

  const starters: Record<SignalType, SamplerStarter> = {
    cellular: timeBase => modem && new CellularSampler(modem, timeBase),
    wifi: (timeBase, _calibration, options) =>
      wifiScanner && new WifiSampler(wifiScanner, timeBase, options?.isPassive),
    ble: timeBase =>
      bleSource && bleStream && new BleSampler(bleSource, bleStream, timeBase),
    sound: (timeBase, calibration) =>
      soundSource &&
      soundStream &&
      new SoundSampler(
        soundStream,
        timeBase,
        calibration?.soundCalibrationOffsetDb ?? soundSource.defaultOffsetDb
      ),
    light: (timeBase, calibration) =>
      lightSensor &&
      new LightSampler(
        lightSensor,
        timeBase,
        calibration?.lightCalibrationFactor ?? 1
      ),
  };

  return (signalType, ...parameters) => {
    const sampler = starters[signalType](...parameters);
    if (!sampler) {
      throw new Error(
        `The platform has no source for signalType ${signalType}.`
      );
    }
    return sampler;
  };
}
