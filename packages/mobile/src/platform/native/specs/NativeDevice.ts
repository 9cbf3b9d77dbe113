// Implemented by DeviceModule.kt and WavetrailDevice.mm.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** WAVETRAIL_API_URL at the time of the native build. */
  getApiUrl(): string;
  /** Milliseconds since boot, including sleep. */
  getUptimeMs(): number;
  isScreenOn(): boolean;
  setKeepScreenOn(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WavetrailDevice');
