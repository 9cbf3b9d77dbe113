// Microphone input from the app's AudioRecord module. react-native-audio-api
// cannot select Android's unprocessed input.
import { toByteArray } from 'base64-js';
import type { EventSubscription } from 'react-native';

import type { SoundSource } from '../SoundSource';
import NativeMicrophone from './specs/NativeMicrophoneAndroid';

/** Android Compatibility Definition 5.11: 94 dB SPL reads -36 dBFS. */
const UNPROCESSED_OFFSET_DB = 130;
/** Android Compatibility Definition 5.4.2: 90 dB SPL reads -22 dBFS. */
const VOICE_RECOGNITION_OFFSET_DB = 112;

export function createSoundSource(): SoundSource {
  const isUnprocessed = NativeMicrophone.hasUnprocessedInput();
  let subscription: EventSubscription | undefined;
  return {
    defaultOffsetDb: isUnprocessed
      ? UNPROCESSED_OFFSET_DB
      : VOICE_RECOGNITION_OFFSET_DB,
    startCapture(onSamples) {
      subscription?.remove();
      subscription = NativeMicrophone.onSamples(({ base64 }) =>
        onSamples(new Float32Array(toByteArray(base64).buffer))
      );
      return NativeMicrophone.startCapture(isUnprocessed);
    },
    stopCapture() {
      subscription?.remove();
      return NativeMicrophone.stopCapture();
    },
  };
}
