// The statistics of a survey as labelled figures, for the screens and for reports.
import type { Metric } from '@wavetrail/shared';

import type { Distribution } from '../helpers/Distribution';
import { formatCount, formatNumber } from '../helpers/formatNumber';
import { formatDateTime } from '../helpers/formatTime';
import type { Survey } from '../models/survey';
import type { Platform } from '../platform/Platform';
import { describeCalibration } from './calibrationLabel';
import { getDefinitionOfSurvey, getSurveyTypeLabel } from './signalDefinitions';
import type { UnitFormatter } from './unitFormatter';

export interface Statistic {
  label: string;
  value: string;
}

/** Returns two rows: the extremes with the mean, and the percentiles. */
export function listDistributionStatistics(
  distribution: Distribution,
  metric: Metric,
  { formatValue, getUnitSymbol }: UnitFormatter
): Statistic[][] {
  return [
    [
      { label: 'Min', value: formatValue(metric, distribution.min) },
      {
        label: `Mean (${getUnitSymbol(metric)})`,
        value: formatValue(metric, distribution.mean),
      },
      { label: 'Max', value: formatValue(metric, distribution.max) },
    ],
    [5, 50, 95].map(percent => ({
      label: `${percent}th percentile`,
      value: formatValue(metric, distribution.getPercentile(percent)),
    })),
  ];
}

/** Returns undefined if every reading has a value in `distribution`. */
export function describeValueCount(
  { count }: Distribution,
  readingCount: number
): string | undefined {
  return count < readingCount
    ? `From ${formatNumber(count)} of ${formatCount(readingCount, 'reading')}. The others were stale or had no value.`
    : undefined;
}

/** Says when, how and with what `survey` was recorded. */
export function listSurveyMetadata(
  survey: Survey,
  platform: Platform
): Statistic[] {
  const { signalType, source, deviceModel } = survey;
  const { calibration } = getDefinitionOfSurvey(survey);
  const values = {
    Type: getSurveyTypeLabel(signalType),
    Started: formatDateTime(survey.startedAt),
    Interval: survey.readingCount > 0 && `${survey.intervalSec} s`,
    Calibration:
      calibration &&
      describeCalibration(
        calibration,
        survey,
        source === 'local' ? platform : null
      ),
    Source: source === 'import' ? 'Imported' : 'This phone',
    Device: deviceModel,
  };
  return Object.entries(values).flatMap(([label, value]) =>
    value ? { label, value } : []
  );
}
