// The light part of a report: each limit of the target, and the illuminance.
import { joinSentences } from '../../../helpers/formatText';
import type {
  IlluminanceSummary,
  LightingCheck,
} from '../../../models/evaluation';
import { formatLightingCheck } from '../../../signals/evaluation/targetLabels';
import { summarizeIlluminance } from '../../../signals/light/illuminance';
import {
  describeLightRoute,
  LIGHT_DISCLAIMER,
  listIlluminanceStatistics,
  WITHHELD_NOTES,
} from '../../../signals/light/illuminanceLabels';
import { getValueClass } from '../../../signals/valueClasses';
import type { HistogramBar } from '../charts/histogram';
import type { ReportSection } from '../document/layout';
import { renderTable } from '../document/tables';
import { renderVerdictCell } from '../document/verdicts';
import { describeQuantity, formatClassRange } from '../drawings/legend';
import type { SimReport } from '../survey/SimReport';
import {
  collectPointValues,
  summarizePointValues,
  type ValueSummary,
} from '../survey/valueSections';
import type { SignalReport } from './SignalReport';

const QUANTITY_LABELS: Record<LightingCheck['quantity'], string> = {
  mean: 'Mean illuminance',
  minimum: 'Minimum illuminance',
  uniformity: 'Uniformity U0 (min ÷ mean)',
};

function listBars(
  { histogram: { breaks, shares }, minLux }: IlluminanceSummary,
  { pointScale, formatter }: SimReport
): HistogramBar[] {
  return shares.map((share, index) => ({
    size: share,
    color: getValueClass(pointScale, breaks[index - 1] ?? minLux).color,
    label: formatClassRange(breaks, index, 'light', formatter),
  }));
}

/** A mean and a uniformity belong to one room, so several rooms have neither. */
function summarizeRooms(report: SimReport): ValueSummary | null {
  const summary = summarizePointValues(report);
  const illuminance = summarizeIlluminance(collectPointValues(report.points));
  return (
    summary &&
    illuminance && { ...summary, bars: listBars(illuminance, report) }
  );
}

function describeWeighting({
  analysis,
  evaluation: { route, basis },
}: SimReport): string {
  if (!route || basis === 'pointMeasurements') {
    return 'Each spot counts once.';
  }
  const { title, note } = describeLightRoute(route, analysis.distanceM);
  return joinSentences(`${title}.`, note);
}

function summarizeValues(report: SimReport): ValueSummary | null {
  const {
    evaluation: { lighting },
    formatter,
  } = report;
  if (!lighting) {
    return summarizeRooms(report);
  }
  const { withheldReason } = lighting.illuminance;
  return {
    statistics: listIlluminanceStatistics(lighting.illuminance, formatter),
    bars: listBars(lighting.illuminance, report),
    note: joinSentences(
      `${describeQuantity('light', formatter)}.`,
      describeWeighting(report),
      withheldReason && WITHHELD_NOTES[withheldReason]
    ),
  };
}

function createRequirementSection({
  evaluation,
  formatter,
}: SimReport): ReportSection | null {
  const { lighting, target, verdict } = evaluation;
  if (!lighting || !target || !verdict) {
    return null;
  }
  return {
    title: `Against the target: ${target.label}`,
    content: renderTable(lighting.checks, [
      {
        title: 'Requirement',
        getCell: check => QUANTITY_LABELS[check.quantity],
      },
      {
        title: 'Needed',
        kind: 'number',
        getCell: check => formatLightingCheck(check, formatter).required,
      },
      {
        title: 'Measured',
        kind: 'number',
        getCell: check => formatLightingCheck(check, formatter).actual,
      },
      {
        title: 'Result',
        kind: 'label',
        getCell: check => renderVerdictCell(check.verdict),
      },
    ]),
  };
}

export const LIGHT_REPORT: SignalReport = {
  describeMeasurement: () =>
    'Illuminance: the light that falls on the front of the phone.',
  limitations: `${LIGHT_DISCLAIMER} Glare, colour and flicker were not measured.`,
  summarizeValues,
  createRequirementSection,
  listDetailSections: () => [],
};
