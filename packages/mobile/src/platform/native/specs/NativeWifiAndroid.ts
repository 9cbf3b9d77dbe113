// Implemented by WifiModule.kt. Null on iOS.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type AccessPoint = {
  bssid: string;
  ssid: string;
  rssi: number;
  frequencyMHz: number;
  uptimeMs: number;
};

type ScanEvent = {
  /** False if the scan failed, and `accessPoints` is the previous result. */
  isUpdated: boolean;
  accessPoints: AccessPoint[];
};

type RadioState = {
  isWifiEnabled: boolean;
  isScanAlwaysAvailable: boolean;
  /** Null on Android 10, which does not expose the setting. */
  isThrottleEnabled: boolean | null;
};

export interface Spec extends TurboModule {
  getState(): Promise<RadioState>;
  requestScan(): Promise<boolean>;
  startListening(): void;
  stopListening(): void;
  readonly onScan: CodegenTypes.EventEmitter<ScanEvent>;
}

export default TurboModuleRegistry.get<Spec>('WavetrailWifiAndroid');
