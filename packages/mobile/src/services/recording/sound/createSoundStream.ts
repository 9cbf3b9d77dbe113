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

/**
 * A call or a muted input delivers zeros, which would lower the level. They can
 * start or end inside a chunk, so those at either end are not counted.
 */
function measureEnergy(samples: Float32Array): SoundEnergy {
  let startIndex = 0;
  let endIndex = samples.length;
  while (startIndex < endIndex && samples[startIndex] === 0) {
    startIndex += 1;
  }
  while (startIndex < endIndex && samples[endIndex - 1] === 0) {
    endIndex -= 1;
  }
  let squareSum = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    squareSum += samples[index] * samples[index];
  }
  return { squareSum, sampleCount: endIndex - startIndex };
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
