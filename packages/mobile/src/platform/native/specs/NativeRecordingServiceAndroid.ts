// Implemented by RecordingServiceModule.kt. Null on iOS.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type ServiceState = {
  notificationTitle: string;
  notificationText: string;
  isSurveyRecording: boolean;
  isMicrophoneInUse: boolean;
  isBackgroundLoggingEnabled: boolean;
};

export interface Spec extends TurboModule {
  updateService(state: ServiceState): Promise<void>;
  stopService(): Promise<void>;
  acquireWakeLock(wakeLockId: number, timeoutMs: number): void;
  releaseWakeLock(wakeLockId: number): void;
  readonly onStopRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>(
  'WavetrailRecordingServiceAndroid'
);
