// Microphone input.

export interface SoundSource {
  /** The approximate sound pressure level at 0 dBFS on this platform. */
  defaultOffsetDb: number;
  /** Delivers mono samples from -1 to 1. `onSamples` must not keep them. */
  startCapture(onSamples: (samples: Float32Array) => void): Promise<void>;
  /** Releases the microphone. */
  stopCapture(): Promise<void>;
}
