// Implemented by TickerModule.kt. Null on iOS.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type TickEvent = { tickerId: number };

export interface Spec extends TurboModule {
  startTicker(tickerId: number, intervalMs: number): void;
  stopTicker(tickerId: number): void;
  /** Runs the task that AppRegistry holds under `taskKey`. */
  startHeadlessTask(taskKey: string): void;
  readonly onTick: CodegenTypes.EventEmitter<TickEvent>;
}

export default TurboModuleRegistry.get<Spec>('WavetrailTickerAndroid');
