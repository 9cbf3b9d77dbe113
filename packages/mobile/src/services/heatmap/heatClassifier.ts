// Gives each heat cell its class, in a metric view or the network type view.
import {
  classifyHeatCell,
  type DaylightPeriod,
  type HeatCell,
  type Metric,
} from '@wavetrail/shared';
import { greatest } from 'd3-array';

import { getNetworkTypeShares } from '../../signals/classShares';
import { getValueScale } from '../../signals/signalDefinitions';
import {
  getValueClass,
  LEGACY_ONLY_CLASS,
  NETWORK_TYPE_CLASSES,
  NO_SERVICE_CLASS,
  type ValueClass,
  type ValueScale,
} from '../../signals/valueClasses';

/** What the colours of the heatmap show. */
export type HeatView = Metric | 'networkType';

export interface HeatClassifier {
  /** Null in the network type view. */
  scale: ValueScale | null;
  /** Every class that getClass can return, in the order of a summary. */
  classes: ValueClass[];
  getClass(heatCell: HeatCell): ValueClass;
}

/** The network type view needs the metric that every cellular sample has. */
export function getViewMetric(view: HeatView): Metric {
  return view === 'networkType' ? 'signalStrength' : view;
}

export function getMean(totals: { sum: number; count: number }): number | null {
  return totals.count > 0 ? totals.sum / totals.count : null;
}

function getDominantNetworkClass(heatCell: HeatCell): ValueClass {
  const servingShares = getNetworkTypeShares(
    heatCell.breakdown.filter(entry => entry.networkType !== 'none')
  );
  const dominant = greatest(servingShares, ({ share }) => share);
  return dominant && classifyHeatCell(heatCell) !== 'noService'
    ? dominant.valueClass
    : NO_SERVICE_CLASS;
}

function getMetricClass(scale: ValueScale, heatCell: HeatCell): ValueClass {
  switch (classifyHeatCell(heatCell)) {
    case 'noService':
      return NO_SERVICE_CLASS;
    case 'legacyOnly':
      return LEGACY_ONLY_CLASS;
    default:
      return getValueClass(scale, heatCell.sum / heatCell.count);
  }
}

export function createHeatClassifier(
  view: HeatView,
  daylightPeriod: DaylightPeriod | null
): HeatClassifier {
  if (view === 'networkType') {
    return {
      scale: null,
      classes: Object.values(NETWORK_TYPE_CLASSES),
      getClass: getDominantNetworkClass,
    };
  }
  const scale = getValueScale(view, daylightPeriod);
  return {
    scale,
    classes: [NO_SERVICE_CLASS, LEGACY_ONLY_CLASS, ...scale.classes].reverse(),
    getClass: heatCell => getMetricClass(scale, heatCell),
  };
}
