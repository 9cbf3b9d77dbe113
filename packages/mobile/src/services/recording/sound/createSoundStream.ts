// The microphone as a stream of signal energy. No audio leaves this file.
import type { Clock } from '../../../platform/Clock';
import type { SoundSource } from '../../../platform/SoundSource';
import { SupervisedStream } from '../sampling/SupervisedStream';

/** A call can end the capture, and the system does not resume it. */
const CAPTURE_TIMEOUT_MS = 5000;

export interface SoundEnergy {
  squareSum: number;
  sampleCount: number;
}

function measureEnergy(samples: Float32Array): SoundEnergy {
  let squareSum = 0;
  for (let index = 0; index < samples.length; index += 1) {
    squareSum += samples[index] * samples[index];
  }
  return { squareSum, sampleCount: samples.length };
}

export function createSoundStream(
  soundSource: SoundSource,
  clock: Clock
): SupervisedStream<SoundEnergy> {
  return new SupervisedStream<SoundEnergy>(clock, {
    async startStream(onEnergy) {
      await soundSource.startCapture(samples =>
        onEnergy(measureEnergy(samples))
      );
      return true;
    },
    stopStream: () => soundSource.stopCapture(),
    needsRestart: async ({ idleMs }) => idleMs >= CAPTURE_TIMEOUT_MS,
  });
}
