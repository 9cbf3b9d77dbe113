// Implemented by CellModule.kt. Null on iOS.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  hasModem(): boolean;
  /** Resolves to Sim objects. */
  listSims(): Promise<CodegenTypes.UnsafeObject[]>;
  /** Resolves to RawCell objects. Some modems never answer. */
  requestCells(subscriptionId: number): Promise<CodegenTypes.UnsafeObject[]>;
  /** Resolves to a RawSubscriptionState, declared in cellSource.ts. */
  getSubscriptionState(
    subscriptionId: number
  ): Promise<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.get<Spec>('WavetrailCellAndroid');
