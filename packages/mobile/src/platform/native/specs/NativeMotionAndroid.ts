// Implemented by MotionModule.kt. Null on iOS.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Requests one event. It has no effect on a phone without the sensor. */
  requestTrigger(): void;
  cancelTrigger(): void;
  readonly onSignificantMotion: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('WavetrailMotionAndroid');
