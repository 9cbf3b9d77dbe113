// How a survey was measured and judged, and what it does not show.
import { sum } from 'd3-array';

import { formatCount, formatShare } from '../../../helpers/formatNumber';
import { formatDuration } from '../../../helpers/formatTime';
import type { ShareBasis } from '../../../models/evaluation';
import { MAX_ACCURACY_M } from '../../../models/reading';
import type { Survey } from '../../../models/survey';
import { describeUnmeasured } from '../../../signals/evaluation/evaluationNotes';
import type { Statistic } from '../../../signals/statisticLabels';
import type { ReportSection } from '../document/layout';
import { renderPropertyTable } from '../document/tables';
import {
  describeLimitations,
  describeOrigin,
  listRecordingDetails,
} from '../methodLabels';
import { getSignalReport } from '../signalReports/signalReports';
import type { SimReport } from './SimReport';

const BASIS_DESCRIPTIONS: Record<ShareBasis, string> = {
  distance:
    'The result weighs each reading by the distance that it covers, so waiting in one place does not change it.',
  time: 'The phone hardly moved, so the result weighs each reading by the time that it covers.',
  pointMeasurements: 'Each spot counts once in the result.',
};

function describePauses({ pauses }: Survey): string {
  if (!pauses?.length) {
    return '';
  }
  const durationMs = sum(pauses, ([startMs, endMs]) => endMs - startMs);
  return `${formatCount(pauses.length, 'pause')}, ${formatDuration(durationMs)} in all, left out of the result.`;
}

function listUnmeasuredRows(reports: SimReport[]): Statistic[] {
  return reports.map(({ survey, evaluation, formatter }) => ({
    label:
      reports.length > 1
        ? `Not measured, SIM ${evaluation.simSlot}`
        : 'Not measured',
    value:
      describeUnmeasured(evaluation, survey, formatter) ??
      (evaluation.unmeasuredShare === null
        ? ''
        : `${formatShare(evaluation.unmeasuredShare)} of the ${evaluation.basis === 'pointMeasurements' ? 'spots' : 'route'}.`),
  }));
}

export function createMethodSection(reports: SimReport[]): ReportSection {
  const [{ survey, analysis, evaluation, platform, formatter }] = reports;
  const { describeMeasurement } = getSignalReport(survey);
  const isImported = survey.source === 'import';
  return {
    title: 'Method',
    content: renderPropertyTable([
      { label: 'Measured', value: describeMeasurement(analysis.metric) },
      ...listRecordingDetails(survey, platform),
      {
        label: 'Positions',
        value:
          !isImported && survey.readingCount > 0
            ? `From the phone’s location. Those less accurate than ${formatter.formatDistance(MAX_ACCURACY_M)} are left out.`
            : '',
      },
      {
        label: 'Weighting',
        value:
          evaluation.verdictReason === 'noTarget'
            ? ''
            : BASIS_DESCRIPTIONS[evaluation.basis],
      },
      { label: 'Pauses', value: describePauses(survey) },
      ...listUnmeasuredRows(reports),
      { label: 'Limits', value: describeLimitations(survey) },
    ]),
    note: describeOrigin(platform, survey.startedAt),
  };
}
