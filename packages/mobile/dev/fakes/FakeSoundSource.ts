// A microphone whose samples are emitted by the caller.
import type { SoundSource } from '../../src/platform/SoundSource';

export class FakeSoundSource implements SoundSource {
  readonly defaultOffsetDb = 112;
  /** Null while the microphone is released. */
  onSamples: ((samples: Float32Array) => void) | null = null;

  /** Emits a square wave that reads `levelDb` with the default offset. */
  emitLevel(levelDb: number): void {
    const amplitude = 10 ** ((levelDb - this.defaultOffsetDb) / 20);
    this.onSamples?.(Float32Array.of(amplitude, -amplitude));
  }

  async startCapture(
    onSamples: (samples: Float32Array) => void
  ): Promise<void> {
    this.onSamples = onSamples;
  }

  async stopCapture(): Promise<void> {
    this.onSamples = null;
  }
}
