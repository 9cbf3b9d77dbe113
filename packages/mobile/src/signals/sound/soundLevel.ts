// Decibel arithmetic for sound levels.

/** Equals 20·log10(rms). `meanSquare` must be positive. */
export function convertToDecibels(meanSquare: number): number {
  return 10 * Math.log10(meanSquare);
}
