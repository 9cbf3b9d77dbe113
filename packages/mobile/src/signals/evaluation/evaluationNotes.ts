// The notes under a result: what was not measured, its main cause and its scope.
import { greatest, sort, sum } from 'd3-array';

import {
  formatCount,
  formatNumber,
  formatShare,
} from '../../helpers/formatNumber';
import { formatDuration } from '../../helpers/formatTime';
import {
  FAILURE_CAUSES,
  UNMEASURED_REASONS,
  type CombinedEvaluation,
  type Evaluation,
  type UnmeasuredReason,
} from '../../models/evaluation';
import type { Survey } from '../../models/survey';
import { isStreetClass, MAX_STREET_MEAN_RATIO } from '../light/lightTargets';
import { getDefinitionOfSurvey } from '../signalDefinitions';
import type { UnitFormatter } from '../unitFormatter';
import { formatAmount } from './evaluationSentence';
import { CAUSE_LABELS } from './segmentLabels';

/** Most surveys begin with a stale reading, which is not worth a sentence. */
const MIN_REPORTED_SHARE = 0.005;
/** A reason is named if it explains this much of what was not measured. */
const MIN_REASON_SHARE = 0.05;
/** Allows for walking indoors before Stop & Save. */
const MAX_UNREPORTED_END_MS = 60_000;

function getReasonLabel(reason: UnmeasuredReason, survey: Survey): string {
  const unrecordedGapLabel =
    survey.importNotes.length > 0
      ? 'rows not imported, pauses or lost GPS'
      : 'pauses or lost GPS';
  const labels: Record<UnmeasuredReason, string> = {
    gap: survey.pauses ? 'no GPS or no readings' : unrecordedGapLabel,
    stale: getDefinitionOfSurvey(survey).isStaleValueContinued
      ? 'stale values'
      : 'sensor or screen off',
    occluded: 'sensor covered',
    unknownNetwork: 'unknown network type',
    noValue: 'no valid level',
  };
  return labels[reason];
}

/** Returns how much was not measured and why, or null below MIN_REPORTED_SHARE. */
export function describeUnmeasured(
  { amounts, basis, unmeasuredAmount, unmeasuredShare }: Evaluation,
  survey: Survey,
  formatter: UnitFormatter
): string | null {
  if (unmeasuredShare === null || unmeasuredShare < MIN_REPORTED_SHARE) {
    return null;
  }
  const reasons = sort(
    UNMEASURED_REASONS.filter(
      reason => amounts[reason] >= unmeasuredAmount * MIN_REASON_SHARE
    ),
    reason => -amounts[reason]
  );
  const reasonTexts = reasons.map(reason =>
    reasons.length === 1
      ? getReasonLabel(reason, survey)
      : `${getReasonLabel(reason, survey)} (${formatAmount(amounts[reason], basis, formatter)})`
  );
  return `${formatAmount(unmeasuredAmount, basis, formatter)} not measured (${formatShare(unmeasuredShare)}): ${reasonTexts.join(', ')}.`;
}

/** Without a later position, this part of the route has no known length. */
function describeUnrecordedEnd(
  { basis, route }: Evaluation & Partial<CombinedEvaluation>,
  { pauses, endedAt }: Survey
): string | null {
  if (basis === 'pointMeasurements' || !route || !pauses || endedAt === null) {
    return null;
  }
  const pausedMs = sum(pauses, ([startMs, endMs]) =>
    startMs >= route.lastReadingTimeMs ? endMs - startMs : 0
  );
  const unrecordedMs = endedAt - route.lastReadingTimeMs - pausedMs;
  return unrecordedMs > MAX_UNREPORTED_END_MS
    ? `Nothing was recorded in the last ${formatDuration(unrecordedMs)}.`
    : null;
}

/** Returns null for the cause `level`, which the path's colours already show. */
function describeMainCause(
  { verdict, amounts, basis }: Evaluation,
  formatter: UnitFormatter
): string | null {
  const cause = greatest(FAILURE_CAUSES, item => amounts[item]) ?? 'level';
  return verdict === 'notMet' && cause !== 'level'
    ? `${CAUSE_LABELS[cause]} ${basis === 'pointMeasurements' ? 'at' : 'for'} ${formatAmount(amounts[cause], basis, formatter)}.`
    : null;
}

function describeExcessLight({
  target,
  verdict,
  lighting,
}: Evaluation): string | null {
  const isExcessive =
    verdict === 'met' &&
    lighting !== null &&
    isStreetClass(target) &&
    lighting.illuminance.meanLux > MAX_STREET_MEAN_RATIO * target.meanLux;
  return isExcessive
    ? `The mean exceeds ${formatNumber(MAX_STREET_MEAN_RATIO, 1)} times the class: it may be overlit.`
    : null;
}

/** A room can fail while the route, or all rooms together, meet the target. */
function describeFailingRooms({
  basis,
  verdict,
  rooms = [],
}: Evaluation & Partial<CombinedEvaluation>): string | null {
  const failingRooms = rooms.filter(room => room.verdict === 'notMet');
  const isInVerdict = basis === 'pointMeasurements' && verdict === 'notMet';
  if (isInVerdict || failingRooms.length === 0) {
    return null;
  }
  if (failingRooms.length > 1) {
    return `${formatNumber(failingRooms.length)} of ${formatCount(rooms.length, 'room')} fell short.`;
  }
  const [{ roomName, target }] = failingRooms;
  const defaultName =
    rooms.length > 1 ? 'The spots outside a room' : 'The marked spots';
  return `${roomName ?? defaultName} fell short of “${target?.label}”.`;
}

/** Says whose level a scan survey is judged on. */
function describeFollowedSource(
  { basis }: Evaluation,
  survey: Survey
): string | null {
  const { followedSource } = survey;
  if (!followedSource) {
    return basis === 'distance' && getDefinitionOfSurvey(survey).hasNetworkNames
      ? 'For the strongest network at each point.'
      : null;
  }
  if (followedSource.kind === 'network') {
    return `For the network “${followedSource.name}”.`;
  }
  const { name, transmitterId } = followedSource;
  return `For ${name ? `“${name}” (${transmitterId})` : transmitterId}.`;
}

/** Returns the sentences that follow describeEvaluation's. */
export function listEvaluationNotes(
  evaluation: Evaluation & Partial<CombinedEvaluation>,
  survey: Survey,
  formatter: UnitFormatter
): string[] {
  return [
    describeFollowedSource(evaluation, survey),
    describeUnmeasured(evaluation, survey, formatter),
    describeMainCause(evaluation, formatter),
    describeUnrecordedEnd(evaluation, survey),
    describeExcessLight(evaluation),
    describeFailingRooms(evaluation),
  ].filter(note => note !== null);
}
