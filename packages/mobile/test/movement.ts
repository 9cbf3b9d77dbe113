// Moves a test platform's phone while Jest's fake timers advance.
import { offsetCoordinate } from '../src/helpers/geometry';
import { ORIGIN } from './factories';

const eastOffsetsM = new WeakMap();
const nextFixUptimesMs = new WeakMap();
const platformsWithFix = new WeakSet();

/** The phone starts at ORIGIN. */
export function getCurrentCoordinate(platform) {
  return offsetCoordinate(ORIGIN, eastOffsetsM.get(platform) ?? 0, 0);
}

/** If this is the first fix, recording waits for another that agrees. */
export function emitSingleFix(platform, overrides = {}) {
  if (platform.locationSource.watch) {
    platformsWithFix.add(platform);
  }
  platform.locationSource.watch?.onFix({
    ...getCurrentCoordinate(platform),
    accuracyM: 5,
    speedMps: 0,
    t: Date.now(),
    ...overrides,
  });
}

/** The first fix is emitted twice, 1 ms apart, so that it is usable at once. */
export function emitFix(platform, { t = Date.now(), ...overrides } = {}) {
  if (!platformsWithFix.has(platform)) {
    emitSingleFix(platform, { ...overrides, t: t - 1 });
  }
  emitSingleFix(platform, { ...overrides, t });
}

function moveEast(platform, distanceM) {
  eastOffsetsM.set(platform, (eastOffsetsM.get(platform) ?? 0) + distanceM);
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
    moveEast(platform, speedMps);
    const t = Date.now() - clockErrorMs;
    emitFix(platform, { speedMps, t, ...fixOverrides });
    onStep?.(stepIndex);
    await jest.advanceTimersByTimeAsync(1);
  }
}

/**
 * Travels east with fixes as Android delivers them: one a second after a watch
 * starts, then one in each of its intervals. A low-power watch gets fixes with
 * `lowPowerAccuracyM`, or no fixes if that is null.
 */
export async function simulateWatchedTravel(
  platform,
  durationSec,
  { speedMps, reportedSpeedMps = speedMps, lowPowerAccuracyM = 20 }
) {
  for (let stepIndex = 0; stepIndex < durationSec; stepIndex += 1) {
    const { watch } = platform.locationSource;
    await advanceSeconds(1);
    moveEast(platform, speedMps);
    const accuracyM = watch.options.isHighAccuracy ? 5 : lowPowerAccuracyM;
    const isFixDue = performance.now() >= (nextFixUptimesMs.get(watch) ?? 0);
    if (watch === platform.locationSource.watch && isFixDue && accuracyM) {
      nextFixUptimesMs.set(watch, performance.now() + watch.options.intervalMs);
      emitFix(platform, { accuracyM, speedMps: reportedSpeedMps });
      await advanceSeconds(0);
    }
  }
}

/** Lets time pass with no fixes. */
export function advanceSeconds(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}
