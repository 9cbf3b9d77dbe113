// Describes a result in one sentence, for the screens and for reports.
import type { Metric } from '@wavetrail/shared';

import {
  formatCount,
  formatNumber,
  formatShare,
} from '../../helpers/formatNumber';
import { formatDuration } from '../../helpers/formatTime';
import {
  isPartlyMet,
  MAX_LIGHT_STEP_M,
  type Evaluation,
  type LightingAssessment,
  type NoVerdictReason,
  type RoomEvaluation,
  type ShareBasis,
  type Verdict,
  type VerdictSummary,
} from '../../models/evaluation';
import { getPrimaryMetricOfSurvey, type Survey } from '../../models/survey';
import { CUSTOM_TARGET_LABEL, type Target } from '../../models/target';
import type { UnitFormatter } from '../unitFormatter';
import {
  formatLightingCheck,
  formatRequiredShare,
  getResultPhrase,
} from './targetLabels';

const VERDICT_LABELS: Record<Verdict, string> = {
  met: 'Target met',
  notMet: 'Target not met',
  incomplete: 'Incomplete',
};

/** For one room or point measurement in a list. */
export const SHORT_VERDICT_LABELS: Record<Verdict, string> = {
  met: 'Met',
  notMet: 'Falls short',
  incomplete: 'Incomplete',
};

const NO_VERDICT_LABELS: Record<NoVerdictReason, string> = {
  noTarget: 'No target',
  backgroundLog: 'Background log',
  daylight: 'Recorded in daylight',
};

/** Read as "`title`: `statement`." */
export interface EvaluationSentence {
  title: string;
  statement: string;
}

/** Returns null without a verdict. */
export function getVerdictLabel(
  result: VerdictSummary,
  verdictLabels: Record<Verdict, string> = VERDICT_LABELS
): string | null {
  return isPartlyMet(result)
    ? `${verdictLabels.met} where measured`
    : result.verdict && verdictLabels[result.verdict];
}

export function formatAmount(
  amount: number,
  basis: ShareBasis,
  { formatDistance }: UnitFormatter
): string {
  switch (basis) {
    case 'distance':
      return formatDistance(amount);
    case 'time':
      return formatDuration(amount);
    case 'pointMeasurements':
      return formatCount(amount, 'spot');
  }
}

/** Adds a decimal where a whole percentage would contradict the verdict. */
export function formatCoverageShare(
  share: number,
  target: Target | null
): string {
  const requiredShare =
    target && target.kind !== 'lighting' ? target.requiredShare : 0;
  const roundedShare = Math.min(Math.round(share * 100), 99) / 100;
  return share < 1 && share < requiredShare !== roundedShare < requiredShare
    ? `${formatNumber(Math.floor(share * 1000) / 10, 1)}%`
    : formatShare(share);
}

function describeCoverage(
  { target, basis, measuredAmount, coverageShare }: Evaluation,
  metric: Metric,
  formatter: UnitFormatter
): string {
  const share = coverageShare ?? 0;
  const part =
    basis === 'pointMeasurements'
      ? formatNumber(share * measuredAmount)
      : formatCoverageShare(share, target);
  const phrase =
    target && target.kind !== 'lighting'
      ? getResultPhrase(target, metric, formatter)
      : 'met their room’s target';
  return `${part} of ${formatAmount(measuredAmount, basis, formatter)} ${phrase}`;
}

/** Names the limits that were missed, or all of them if none was. */
function describeLighting(
  { checks, illuminance }: LightingAssessment,
  { label }: Target,
  formatter: UnitFormatter
): string {
  const missedChecks = checks.filter(check => check.verdict === 'notMet');
  const texts = (missedChecks.length > 0 ? missedChecks : checks).map(check => {
    const { actual, required } = formatLightingCheck(check, formatter);
    const isLowerLimit = illuminance.isSaturated && check.quantity === 'mean';
    return {
      actual: `${check.quantity} ${isLowerLimit ? '≥' : ''}${actual}`,
      required,
    };
  });
  const actuals = texts.map(text => text.actual).join(' and ');
  const limits = texts.map(text => text.required).join(' and ');
  return label === CUSTOM_TARGET_LABEL
    ? `${actuals}; ${limits} needed`
    : `${actuals}; ${label} needs ${limits}`;
}

function describeRooms(rooms: RoomEvaluation[], verdict: Verdict): string {
  const count = rooms.filter(room => room.verdict === verdict).length;
  const predicates: Record<Verdict, string> = {
    met: 'had enough light',
    notMet: 'fell short',
    incomplete: 'could not be judged',
  };
  return `${formatNumber(count)} of ${formatCount(rooms.length, 'room')} ${predicates[verdict]}`;
}

/** Returns null if the figures themselves are the statement. */
function describeVerdictReason(
  evaluation: Evaluation,
  formatter: UnitFormatter
): string | null {
  const { basis, measuredAmount, lighting } = evaluation;
  const measuredText = formatAmount(measuredAmount, basis, formatter);
  switch (evaluation.verdictReason) {
    case 'noTarget':
      return 'set one to see where it is missed';
    case 'daylight':
      return 'walk this route after dark to judge its street lighting';
    case 'sparseReadings':
      return `readings over ${formatter.formatDistance(MAX_LIGHT_STEP_M)} apart can miss dark stretches; use a shorter interval`;
    case 'saturated':
      return 'the sensor reached its limit, so the light can’t be judged';
    case 'tooFewSamples':
      return basis === 'pointMeasurements'
        ? `${measuredText} met the target; at least 3 are needed`
        : 'there are too few readings to judge uniformity';
    case 'unmeasured':
      return lighting && measuredAmount > 0
        ? `the ${measuredText} measured met the target, but too much is missing`
        : null;
    default:
      return null;
  }
}

function getStatement(
  evaluation: Evaluation & { rooms?: RoomEvaluation[] },
  metric: Metric,
  formatter: UnitFormatter
): string {
  const { target, verdict, basis, lighting, rooms = [] } = evaluation;
  const isOfSeveralRooms = basis === 'pointMeasurements' && rooms.length > 1;
  if (verdict && isOfSeveralRooms && rooms[0].target?.kind === 'lighting') {
    return describeRooms(rooms, verdict);
  }
  const reason = describeVerdictReason(evaluation, formatter);
  if (reason) {
    return reason;
  }
  if (evaluation.measuredAmount === 0) {
    return 'nothing could be measured';
  }
  if (lighting && target) {
    return describeLighting(lighting, target, formatter);
  }
  const coverage = describeCoverage(evaluation, metric, formatter);
  if (verdict === 'incomplete') {
    return `${coverage}, but too much is missing`;
  }
  return verdict && target && target.kind !== 'lighting'
    ? `${coverage}; ${formatRequiredShare(target)} needed`
    : coverage;
}

/** `evaluation` is that of a survey, of its route or of one of its rooms. */
export function describeEvaluation(
  evaluation: Evaluation & { rooms?: RoomEvaluation[] },
  survey: Pick<Survey, 'signalType'>,
  formatter: UnitFormatter,
  verdictLabels: Record<Verdict, string> = VERDICT_LABELS
): EvaluationSentence {
  const metric = getPrimaryMetricOfSurvey(survey);
  return {
    title:
      getVerdictLabel(evaluation, verdictLabels) ??
      NO_VERDICT_LABELS[evaluation.verdictReason as NoVerdictReason],
    statement: getStatement(evaluation, metric, formatter),
  };
}
