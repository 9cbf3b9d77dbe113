// Turns the amount of each outcome into shares and a verdict.
import { sum } from 'd3-array';

import {
  FAILURE_CAUSES,
  PASSING_OUTCOMES,
  UNMEASURED_REASONS,
  type Evaluation,
  type IncompleteReason,
  type NoVerdictReason,
  type Outcome,
  type OutcomeAmounts,
} from '../../../models/evaluation';
import { MAX_UNMEASURED_SHARE } from '../../../models/target';

/** Absorbs floating-point error in a share that is exactly on a limit. */
const TOLERANCE = 1e-9;

type EvaluationInputs = Pick<
  Evaluation,
  'target' | 'basis' | 'amounts' | 'lighting'
>;
type VerdictFields = Pick<Evaluation, 'verdict' | 'verdictReason'>;

export function createOutcomeAmounts(
  getAmount: (outcome: Outcome) => number = () => 0
): OutcomeAmounts {
  const outcomes = [
    ...PASSING_OUTCOMES,
    ...FAILURE_CAUSES,
    ...UNMEASURED_REASONS,
  ];
  return Object.fromEntries(
    outcomes.map(outcome => [outcome, getAmount(outcome)])
  ) as OutcomeAmounts;
}

function sumAmounts(
  amounts: OutcomeAmounts,
  outcomes: readonly Outcome[]
): number {
  return sum(outcomes, outcome => amounts[outcome]);
}

/** True if `missingAmount` is too large a part of `totalAmount` for `met`. */
export function exceedsUnmeasuredLimit(
  missingAmount: number,
  totalAmount: number
): boolean {
  return missingAmount > totalAmount * (MAX_UNMEASURED_SHARE + TOLERANCE);
}

export function isInsufficientlyMeasured(amounts: OutcomeAmounts): boolean {
  return exceedsUnmeasuredLimit(
    sumAmounts(amounts, UNMEASURED_REASONS),
    sum(Object.values(amounts))
  );
}

function isTargetMissed(
  { target, lighting }: EvaluationInputs,
  coverageShare: number
): boolean {
  return target?.kind === 'lighting'
    ? Boolean(lighting?.checks.some(check => check.verdict === 'notMet'))
    : coverageShare < (target?.requiredShare ?? 0) - TOLERANCE;
}

function findIncompleteCheck({
  lighting,
}: EvaluationInputs): IncompleteReason | null {
  if (!lighting?.checks.some(check => check.verdict === 'incomplete')) {
    return null;
  }
  return lighting.illuminance.isSaturated ? 'saturated' : 'tooFewSamples';
}

function decideVerdict(
  inputs: EvaluationInputs,
  coverageShare: number | null,
  incompleteReason: IncompleteReason | null
): VerdictFields {
  if (!inputs.target) {
    return { verdict: null, verdictReason: 'noTarget' };
  }
  if (coverageShare === null) {
    return { verdict: 'incomplete', verdictReason: 'unmeasured' };
  }
  if (isTargetMissed(inputs, coverageShare)) {
    return { verdict: 'notMet', verdictReason: null };
  }
  const verdictReason = incompleteReason ?? findIncompleteCheck(inputs);
  return { verdict: verdictReason ? 'incomplete' : 'met', verdictReason };
}

/** `incompleteReason` replaces only `met`: a measured failure stands. */
export function buildEvaluation(
  inputs: EvaluationInputs,
  incompleteReason: IncompleteReason | null
): Evaluation {
  const { target, amounts } = inputs;
  const passingAmount = sumAmounts(amounts, PASSING_OUTCOMES);
  const measuredAmount = passingAmount + sumAmounts(amounts, FAILURE_CAUSES);
  const unmeasuredAmount = sumAmounts(amounts, UNMEASURED_REASONS);
  const totalAmount = measuredAmount + unmeasuredAmount;
  const coverageShare =
    target && measuredAmount > 0 ? passingAmount / measuredAmount : null;
  return {
    ...inputs,
    ...decideVerdict(inputs, coverageShare, incompleteReason),
    measuredAmount,
    unmeasuredAmount,
    coverageShare,
    unmeasuredShare: totalAmount > 0 ? unmeasuredAmount / totalAmount : null,
  };
}

export function withholdVerdict(
  evaluation: Evaluation,
  verdictReason: NoVerdictReason | null
): Evaluation {
  return verdictReason
    ? { ...evaluation, verdict: null, verdictReason }
    : evaluation;
}
