// Moves a test platform's phone while Jest's fake timers advance.
import { offsetCoordinate } from '../src/helpers/geometry';
import { ORIGIN } from './factories';

const eastOffsetsM = new WeakMap();

/** The phone starts at ORIGIN. */
export function getCurrentCoordinate(platform) {
  return offsetCoordinate(ORIGIN, eastOffsetsM.get(platform) ?? 0, 0);
}

export function emitFix(platform, overrides = {}) {
  platform.locationSource.watch?.onFix({
    ...getCurrentCoordinate(platform),
    accuracyM: 5,
    speedMps: 0,
    t: Date.now(),
    ...overrides,
  });
}

/**
 * Travels east from where the last call ended. Each second it moves the phone,
 * emits a fix and calls `onStep(stepIndex)`, all 1 ms before the second ends.
 * Any other option overrides that field of the fixes.
 */
export async function simulateTravel(
  platform,
  durationSec,
  { speedMps = 1.4, clockErrorMs = 0, onStep = undefined, ...fixOverrides } = {}
) {
  for (let stepIndex = 0; stepIndex < durationSec; stepIndex += 1) {
    await jest.advanceTimersByTimeAsync(999);
    eastOffsetsM.set(platform, (eastOffsetsM.get(platform) ?? 0) + speedMps);
    const t = Date.now() - clockErrorMs;
    emitFix(platform, { speedMps, t, ...fixOverrides });
    onStep?.(stepIndex);
    await jest.advanceTimersByTimeAsync(1);
  }
}

/** Lets time pass with no fixes. */
export function advanceSeconds(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}
