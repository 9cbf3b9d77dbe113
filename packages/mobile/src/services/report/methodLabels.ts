// The descriptions of target and method that survey and comparison reports share.
import type { Metric } from '@wavetrail/shared';
import { format } from 'date-fns/format';

import { joinDetails } from '../../helpers/formatNumber';
import { joinSentences } from '../../helpers/formatText';
import { formatDate } from '../../helpers/formatTime';
import type { Survey } from '../../models/survey';
import { isSameTarget, type Target } from '../../models/target';
import type { Platform } from '../../platform/Platform';
import { describeCalibration } from '../../signals/calibrationLabel';
import { describeTargetLimits } from '../../signals/evaluation/targetLabels';
import {
  getDefinitionOfMetric,
  getDefinitionOfSurvey,
} from '../../signals/signalDefinitions';
import type { Statistic } from '../../signals/statisticLabels';
import type { UnitFormatter } from '../../signals/unitFormatter';
import { getSignalReport } from './signalReports/signalReports';

export function describeTarget(
  target: Target,
  metric: Metric,
  formatter: UnitFormatter
): string {
  const { presets } = getDefinitionOfMetric(metric).targets;
  const standard = presets.find(preset =>
    isSameTarget(preset.target, target)
  )?.standard;
  return joinDetails(
    target.label,
    describeTargetLimits(target, metric, formatter),
    standard && `After ${standard}`
  );
}

/** Says how and with what `survey` was recorded. */
export function listRecordingDetails(
  survey: Survey,
  platform: Platform
): Statistic[] {
  const { calibration } = getDefinitionOfSurvey(survey);
  const isImported = survey.source === 'import';
  const values = {
    Device: survey.deviceModel ?? 'Not recorded',
    Interval: survey.readingCount > 0 && `${survey.intervalSec} s`,
    Calibration:
      calibration &&
      describeCalibration(calibration, survey, isImported ? null : platform),
    Source:
      isImported &&
      joinSentences('Imported from a file.', ...survey.importNotes),
  };
  return Object.entries(values).flatMap(([label, value]) =>
    value ? { label, value } : []
  );
}

export function describeLimitations(survey: Survey): string {
  return `${getSignalReport(survey).limitations} The figures hold only where and when they were measured.`;
}

/** Says when and with what the report was made, and the time zone at `timeMs`. */
export function describeOrigin(
  { clock, device }: Platform,
  timeMs: number
): string {
  return `Made with Wavetrail ${device.appVersion} on ${formatDate(clock.getTimeMs())}. Times are those of the phone: UTC${format(timeMs, 'xxx')} on ${formatDate(timeMs)}.`;
}
