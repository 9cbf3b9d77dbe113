// Microphone input from react-native-audio-api. The measurement mode turns off
// the system's gain control and filtering. File output is never enabled.
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import { createSerialQueue } from '../../helpers/serialQueue';
import type { SoundSource } from '../SoundSource';

/** An estimate: Apple publishes no microphone sensitivity. */
const MEASUREMENT_MODE_OFFSET_DB = 120;
/** 100 ms of mono audio at the built-in microphone's sample rate. */
const BUFFER_FORMAT = {
  sampleRate: 48_000,
  bufferLength: 4800,
  channelCount: 1,
};

type RecorderResult =
  { status: 'success' } | { status: 'error'; message: string };

function assertSuccess(result: RecorderResult): void {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
}

export function createSoundSource(): SoundSource {
  const enqueueTask = createSerialQueue();
  let recorder: AudioRecorder | undefined;

  async function releaseMicrophone(): Promise<void> {
    if (recorder) {
      recorder.clearOnAudioReady();
      await recorder.stop();
      await AudioManager.setAudioSessionActivity(false);
    }
  }

  return {
    defaultOffsetDb: MEASUREMENT_MODE_OFFSET_DB,
    startCapture: onSamples =>
      enqueueTask(async () => {
        AudioManager.setAudioSessionOptions({
          iosCategory: 'record',
          iosMode: 'measurement',
        });
        await AudioManager.setAudioSessionActivity(true);
        recorder ??= new AudioRecorder();
        try {
          assertSuccess(
            recorder.onAudioReady(BUFFER_FORMAT, ({ buffer }) =>
              onSamples(buffer.getChannelData(0))
            )
          );
          assertSuccess(await recorder.start());
        } catch (error) {
          await releaseMicrophone();
          throw error;
        }
      }),
    stopCapture: () => enqueueTask(releaseMicrophone),
  };
}
