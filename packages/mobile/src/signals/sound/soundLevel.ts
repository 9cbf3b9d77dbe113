// Decibel arithmetic for sound levels.
import { mean } from 'd3-array';

/** Equals 20·log10(rms). `meanSquare` must be positive. */
export function convertToDecibels(meanSquare: number): number {
  return 10 * Math.log10(meanSquare);
}

/** Returns Leq: the steady level with the same energy. Null if empty. */
export function getEquivalentLevelDb(levelsDb: number[]): number | null {
  const meanSquare = mean(levelsDb, levelDb => 10 ** (levelDb / 10));
  return meanSquare === undefined ? null : convertToDecibels(meanSquare);
}
