// Implemented by MicrophoneModule.kt. Only the Android bundle imports it.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Mono 32-bit float samples in native byte order. */
type SamplesEvent = { base64: string };

export interface Spec extends TurboModule {
  hasUnprocessedInput(): boolean;
  /** Records from UNPROCESSED, or else from VOICE_RECOGNITION. */
  startCapture(isUnprocessed: boolean): Promise<void>;
  stopCapture(): Promise<void>;
  readonly onSamples: CodegenTypes.EventEmitter<SamplesEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>(
  'WavetrailMicrophoneAndroid'
);
