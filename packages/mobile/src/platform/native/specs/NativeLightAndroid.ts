// Implemented by LightModule.kt. Null on iOS.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type SensorRange = { maximumLux: number; resolutionLux: number };
type IlluminanceEvent = { lux: number };
type ProximityEvent = { distanceCm: number; maximumCm: number };
type GravityEvent = { x: number; y: number; z: number };
type ScreenEvent = { isScreenOn: boolean };

export interface Spec extends TurboModule {
  /** Null on a phone without a light sensor. */
  getSensorRange(): SensorRange | null;
  /** Activates the sensors anew, so that each reports its current value. */
  startSensors(): void;
  stopSensors(): void;
  readonly onIlluminance: CodegenTypes.EventEmitter<IlluminanceEvent>;
  readonly onProximity: CodegenTypes.EventEmitter<ProximityEvent>;
  readonly onGravity: CodegenTypes.EventEmitter<GravityEvent>;
  readonly onScreenChange: CodegenTypes.EventEmitter<ScreenEvent>;
}

export default TurboModuleRegistry.get<Spec>('WavetrailLightAndroid');
