// Compares the samples of one series with a level target, in time order.
import { isLegacyNetworkType } from '@wavetrail/shared';

import { MAX_STALE_AGE_MS, type Outcome } from '../../../models/evaluation';
import type { SignalSample } from '../../../models/series';
import type { LevelTarget } from '../../../models/target';
import type { SignalDefinition } from '../../../signals/SignalDefinition';

/** A network normally hands over to a neighbour that is this much stronger. */
const STRONGER_NEIGHBOR_MARGIN_DB = 6;
const INTERFERENCE_SINR_DB = 0;

function compareLevel(
  { readingStatus, networkType, sinr, neighborRsrp }: SignalSample,
  value: number,
  target: LevelTarget
): Outcome {
  const isMet =
    target.kind === 'maximum'
      ? value <= target.level
      : value >= target.level || readingStatus === 'saturated';
  if (!isMet) {
    // A 2G or 3G level is not an RSRP, so it cannot be compared with one.
    const hasStrongerNeighbor =
      !isLegacyNetworkType(networkType) &&
      (neighborRsrp ?? -Infinity) >= value + STRONGER_NEIGHBOR_MARGIN_DB;
    return hasStrongerNeighbor ? 'weakerCell' : 'level';
  }
  if (target.isLteRequired && networkType === 'unknown') {
    return 'unknownNetwork';
  }
  return (sinr ?? Infinity) < INTERFERENCE_SINR_DB ? 'interference' : 'met';
}

export class SampleClassifier {
  /** Without a `target`, every sample that has a value is `met`. */
  constructor(
    private readonly definition: SignalDefinition,
    private readonly target: LevelTarget | null,
    private lastFresh: { t: number; outcome: Outcome } | null = null
  ) {}

  classifySample(sample: SignalSample): Outcome {
    const networkFailure = this.findNetworkFailure(sample);
    if (sample.readingStatus === 'stale') {
      return networkFailure ?? this.continueLastOutcome(sample.t);
    }
    const outcome = networkFailure ?? this.classifyValue(sample);
    this.lastFresh = { t: sample.t, outcome };
    return outcome;
  }

  clone(): SampleClassifier {
    return new SampleClassifier(this.definition, this.target, this.lastFresh);
  }

  private findNetworkFailure({ networkType }: SignalSample): Outcome | null {
    if (networkType === 'none') {
      return 'noService';
    }
    return this.target?.isLteRequired && isLegacyNetworkType(networkType)
      ? 'legacyNetwork'
      : null;
  }

  private continueLastOutcome(timeMs: number): Outcome {
    const { lastFresh, definition } = this;
    return lastFresh &&
      definition.isStaleValueContinued &&
      timeMs - lastFresh.t <= MAX_STALE_AGE_MS
      ? lastFresh.outcome
      : 'stale';
  }

  private classifyValue(sample: SignalSample): Outcome {
    if (sample.readingStatus === 'occluded') {
      return 'occluded';
    }
    if (sample.isAboveRange) {
      return 'met';
    }
    if (sample.value === null) {
      return this.definition.hasNoSignal(sample) ? 'notHeard' : 'noValue';
    }
    return this.target
      ? compareLevel(sample, sample.value, this.target)
      : 'met';
  }
}
