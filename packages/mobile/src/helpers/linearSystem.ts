// Solves a dense linear system by Gaussian elimination with partial pivoting.
// Matrix libraries make a method call for each element, which is several times
// slower without a JIT, as in Hermes.
import { maxIndex } from 'd3-array';

import { yieldToEventLoop } from './eventLoop';

const STEPS_PER_TASK = 16;

/** Returns x such that `matrix` × x = `constants`. `matrix` must be invertible. */
export async function solveLinearSystem(
  matrix: number[][],
  constants: number[]
): Promise<number[]> {
  const size = constants.length;
  const rows = matrix.map((row, index) => [...row, constants[index]]);
  for (let step = 0; step < size; step += 1) {
    if (step % STEPS_PER_TASK === 0) {
      await yieldToEventLoop();
    }
    const pivotIndex =
      step + maxIndex(rows.slice(step), row => Math.abs(row[step]));
    const pivotRow = rows[pivotIndex];
    rows[pivotIndex] = rows[step];
    rows[step] = pivotRow;
    for (const row of rows.slice(step + 1)) {
      const factor = row[step] / pivotRow[step];
      for (let column = step; column <= size; column += 1) {
        row[column] -= factor * pivotRow[column];
      }
    }
  }

  const solution = new Array<number>(size);
  for (let index = size - 1; index >= 0; index -= 1) {
    let remainder = rows[index][size];
    for (let column = index + 1; column < size; column += 1) {
      remainder -= rows[index][column] * solution[column];
    }
    solution[index] = remainder / rows[index][index];
  }
  return solution;
}
