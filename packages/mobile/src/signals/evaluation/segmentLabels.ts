// Describes the path segments of a result, and their causes, in the user's words.
import type { Metric } from '@wavetrail/shared';

import {
  formatCount,
  formatShare,
  joinDetails,
} from '../../helpers/formatNumber';
import { uncapitalizeText } from '../../helpers/formatText';
import {
  formatDuration,
  formatTimeWithSeconds,
} from '../../helpers/formatTime';
import type { PathSegment, PathSegmentList } from '../../models/evaluation';
import { getDefinitionOfMetric } from '../signalDefinitions';
import type { UnitFormatter } from '../unitFormatter';

export const CAUSE_LABELS: Record<
  Exclude<PathSegment['cause'], 'level'>,
  string
> = {
  noService: 'No service',
  legacyNetwork: 'Fell back to 2G or 3G',
  weakerCell: 'Stayed on a weaker cell',
  notHeard: 'Out of range',
  interference: 'Likely interference',
};

export function getCauseLabel(
  cause: PathSegment['cause'],
  metric: Metric
): string {
  return cause === 'level'
    ? getDefinitionOfMetric(metric).targets.levelFailureLabel
    : CAUSE_LABELS[cause];
}

export const INTERFERENCE_DESCRIPTION = {
  title: 'Interference',
  note: 'These stretches meet the target, but their SINR is below 0 dB, so data may still be slow.',
};

export function describeFailingSegments(
  { totalCount, totalLengthM }: PathSegmentList,
  { formatDistance }: UnitFormatter
): { title: string; note?: string } {
  return {
    title: `${formatCount(totalCount, 'stretch falls', 'stretches fall')} short`,
    note:
      totalCount > 1 && totalLengthM >= 1
        ? `${formatDistance(totalLengthM)} in all, longest first.`
        : undefined,
  };
}

/** Returns null for a segment that has a single cause. */
export function describeMixedCauses(
  { causeShare, otherCauses }: PathSegment,
  metric: Metric
): string | null {
  const otherLabels = otherCauses
    .map(cause => getCauseLabel(cause, metric))
    .map(uncapitalizeText);
  return causeShare < 1
    ? `For ${formatShare(causeShare)} of it, otherwise ${otherLabels.join(', or ')}`
    : null;
}

/** `extent` is a duration if the phone stood still. */
export function describePathSegment(
  segment: PathSegment,
  metric: Metric,
  { formatDistance, formatQuantity }: UnitFormatter
): Record<'cause' | 'extent' | 'details', string> {
  const { cause, lengthM, durationMs, worstValue, startTimeMs } = segment;
  const { kind } = getDefinitionOfMetric(metric).targets;
  const worstText =
    cause === 'interference'
      ? `SINR down to ${formatQuantity('sinr', worstValue)}`
      : `${kind === 'maximum' ? 'Up' : 'Down'} to ${formatQuantity(metric, worstValue)}`;
  return {
    cause: getCauseLabel(cause, metric),
    extent: lengthM >= 1 ? formatDistance(lengthM) : formatDuration(durationMs),
    details: joinDetails(
      describeMixedCauses(segment, metric),
      worstValue !== null && worstText,
      `From ${formatTimeWithSeconds(startTimeMs)}`
    ),
  };
}
