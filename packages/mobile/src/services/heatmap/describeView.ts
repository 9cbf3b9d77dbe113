// The user's words for a view of the heatmap that has at most one carrier.
import { greatest } from 'd3-array';

import {
  formatCount,
  formatShare,
  joinDetails,
} from '../../helpers/formatNumber';
import { getClassShares } from '../../signals/classShares';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import type { Heatmap } from '../../stores/heatmapStore';
import type { ViewSummary } from './HeatAnalyzer';
import type { HeatClassifier } from './heatClassifier';

interface ViewDescription {
  title: string;
  details: string;
}

function describeHoleCount({ heatmap, holes }: ViewSummary): string {
  const { coverageHoleNoun } = getDefinitionOfMetric(
    heatmap.request.query.metric
  );
  return holes.length === 0
    ? `No ${coverageHoleNoun}s`
    : formatCount(holes.length, coverageHoleNoun);
}

/** `heatmap` and `summary` are null while they load. */
export function describeView(
  heatmap: Heatmap | null,
  summary: ViewSummary | null,
  { classes, getClass }: HeatClassifier
): ViewDescription {
  if (heatmap?.heatCells.length === 0) {
    return {
      title: 'Nothing to show here',
      details: 'Move the map or change the filters',
    };
  }
  const score = summary?.ranking.ranked[0] ?? summary?.ranking.unranked[0];
  if (summary && score) {
    return {
      title: `${score.carrier ?? 'The network'} covers ${formatShare(score.shares.covered)} here`,
      details: joinDetails(
        describeHoleCount(summary),
        'Use another SIM to compare'
      ),
    };
  }
  const mainShare =
    heatmap &&
    greatest(
      getClassShares(classes, heatmap.heatCells, getClass),
      ({ share }) => share
    );
  if (!summary || !mainShare) {
    return { title: 'Summary of this view', details: '' };
  }
  return {
    title: `${mainShare.valueClass.label} in ${formatShare(mainShare.share)} of the squares`,
    details: getDefinitionOfMetric(heatmap.request.query.metric).hasCarriers
      ? 'No RSRP to judge coverage by'
      : describeHoleCount(summary),
  };
}
