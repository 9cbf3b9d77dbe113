// The light along a route or in a room, as labelled figures and notes.
import {
  formatCount,
  formatRatio,
  MISSING_VALUE,
} from '../../helpers/formatNumber';
import type {
  IlluminanceSummary,
  RouteEvaluation,
  UniformityWithheldReason,
} from '../../models/evaluation';
import type { Statistic } from '../statisticLabels';
import type { UnitFormatter } from '../unitFormatter';

export const LIGHT_DISCLAIMER =
  'This is guidance from a phone’s sensor, not a compliance measurement.';

export const WITHHELD_NOTES: Record<UniformityWithheldReason, string> = {
  tooFewSamples: 'Uniformity (U0) needs at least three measurements.',
  zeroMean: 'Uniformity (U0) has no meaning in complete darkness.',
  saturated:
    'The sensor reached its limit, so the mean and max are at least these values and uniformity (U0) is withheld.',
};

export function formatIlluminance(
  summary: IlluminanceSummary,
  { formatValue }: UnitFormatter
): Record<'mean' | 'uniformity' | 'min' | 'median' | 'max', string> {
  const { uniformity, isSaturated } = summary;
  const limitPrefix = isSaturated ? '≥' : '';
  return {
    mean: limitPrefix + formatValue('light', summary.meanLux),
    uniformity: uniformity === null ? MISSING_VALUE : formatRatio(uniformity),
    min: formatValue('light', summary.minLux),
    median: formatValue('light', summary.medianLux),
    max: limitPrefix + formatValue('light', summary.maxLux),
  };
}

/** Returns two rows: the mean with U0, and the extremes with the median. */
export function listIlluminanceStatistics(
  summary: IlluminanceSummary,
  formatter: UnitFormatter
): Statistic[][] {
  const texts = formatIlluminance(summary, formatter);
  return [
    [
      {
        label: `Mean (${formatter.getUnitSymbol('light')})`,
        value: texts.mean,
      },
      { label: 'U0 (min ÷ mean)', value: texts.uniformity },
    ],
    [
      { label: 'Min', value: texts.min },
      { label: 'Median', value: texts.median },
      { label: 'Max', value: texts.max },
    ],
  ];
}

/** Says which readings the statistics of `route` cover. */
export function describeLightRoute(
  { daylightReadingCount }: RouteEvaluation,
  distanceM: number
): { title: string; note?: string } {
  return {
    title:
      distanceM > 0
        ? 'Route, weighted by distance'
        : 'Readings at one position',
    note:
      daylightReadingCount > 0
        ? `After dark only: the result and these figures leave out ${formatCount(daylightReadingCount, 'daylight reading')}.`
        : undefined,
  };
}
