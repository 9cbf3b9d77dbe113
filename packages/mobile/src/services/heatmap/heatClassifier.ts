// Gives each heat cell its class: by a metric, its network type or its top
// carrier. Each carrier is judged apart, so that none hides another's outage.
import {
  getServiceState,
  groupByCarrier,
  type DaylightPeriod,
  type HeatCell,
  type Metric,
  type ServiceState,
} from '@wavetrail/shared';
import { greatest, sum as sumValues } from 'd3-array';

import { CATEGORY_COLORS } from '../../signals/categoryColors';
import { getNetworkTypeShares } from '../../signals/classShares';
import {
  getValueScale,
  METRIC_DISPLAYS,
} from '../../signals/signalDefinitions';
import {
  getValueClass,
  MOSTLY_LEGACY_CLASS,
  NETWORK_TYPE_CLASSES,
  NO_SERVICE_CLASS,
  NO_VALUE_CLASS,
  type ValueClass,
  type ValueScale,
} from '../../signals/valueClasses';
import { findTopCarrier } from './carrierCoverage';

/** What the colours of the heatmap show. */
export type HeatView = Metric | 'networkType' | 'topCarrier';

export interface HeatClassifier {
  /** Null unless the view is a metric. */
  scale: ValueScale | null;
  /** Every class that getClass can return, in the order of a summary. */
  classes: ValueClass[];
  getClass(heatCell: HeatCell): ValueClass;
  /** True if only some of the cell's carriers lack service or LTE. */
  hasPartialOutage(heatCell: HeatCell): boolean;
}

const CARRIER_COLORS = CATEGORY_COLORS.slice(0, 6);

export const MAX_CARRIER_CLASS_COUNT = CARRIER_COLORS.length;

const OTHER_CARRIER_CLASS: ValueClass = {
  ...NO_VALUE_CLASS,
  label: 'Other',
  meaning: 'A carrier without a name or a colour of its own',
};

/** The network type view needs the metric that every cellular sample has. */
export function getViewMetric(view: HeatView): Metric {
  if (view === 'topCarrier') {
    return 'rsrp';
  }
  return view === 'networkType' ? 'signalStrength' : view;
}

export function getMean(totals: { sum: number; count: number }): number | null {
  return totals.count > 0 ? totals.sum / totals.count : null;
}

/** Returns one state for each carrier. 2G and 3G are service unless `needsLte`. */
function listServiceStates(
  heatCell: HeatCell,
  needsLte: boolean
): ServiceState[] {
  // Most cells have only LTE and NR samples, and grouping them is slow.
  if (
    heatCell.breakdown.every(
      ({ networkType }) => networkType === 'LTE' || networkType === 'NR'
    )
  ) {
    return ['inService'];
  }
  return groupByCarrier(heatCell)
    .map(getServiceState)
    .map(state =>
      state === 'mostlyLegacy' && !needsLte ? 'inService' : state
    );
}

/** Applies `getServedClass` only to cells in which some carrier has service. */
function createOutageRules(
  needsLte: boolean,
  getServedClass: (heatCell: HeatCell) => ValueClass
): Pick<HeatClassifier, 'getClass' | 'hasPartialOutage'> {
  return {
    getClass(heatCell) {
      const states = listServiceStates(heatCell, needsLte);
      if (states.includes('inService')) {
        return getServedClass(heatCell);
      }
      return states.includes('mostlyLegacy')
        ? MOSTLY_LEGACY_CLASS
        : NO_SERVICE_CLASS;
    },
    hasPartialOutage(heatCell) {
      const states = listServiceStates(heatCell, needsLte);
      return states.some(state => state !== states[0]);
    },
  };
}

function createNetworkClassifier(): HeatClassifier {
  return {
    scale: null,
    classes: Object.values(NETWORK_TYPE_CLASSES),
    ...createOutageRules(false, ({ breakdown }) => {
      const shares = getNetworkTypeShares(
        breakdown.filter(entry => entry.networkType !== 'none')
      );
      return (
        greatest(shares, ({ share }) => share)?.valueClass ?? NO_SERVICE_CLASS
      );
    }),
  };
}

function createTopCarrierClassifier(carriers: string[]): HeatClassifier {
  const carrierClasses = carriers
    .slice(0, MAX_CARRIER_CLASS_COUNT)
    .map((label, index): ValueClass => ({
      label,
      color: CARRIER_COLORS[index],
      shape: 'square',
      meaning: 'The best of the carriers measured here',
    }));
  return {
    scale: null,
    classes: [...carrierClasses, OTHER_CARRIER_CLASS, NO_SERVICE_CLASS],
    getClass(heatCell) {
      const top = findTopCarrier(heatCell);
      return top
        ? (carrierClasses.find(({ label }) => label === top.carrier) ??
            OTHER_CARRIER_CLASS)
        : NO_SERVICE_CLASS;
    },
    hasPartialOutage: () => false,
  };
}

function createMetricClassifier(
  metric: Metric,
  daylightPeriod: DaylightPeriod | null
): HeatClassifier {
  const scale = getValueScale(metric, daylightPeriod);
  const { heatSymbolClasses } = METRIC_DISPLAYS[metric];
  return {
    scale,
    classes: [NO_VALUE_CLASS, ...heatSymbolClasses, ...scale.classes].reverse(),
    ...createOutageRules(
      heatSymbolClasses.includes(MOSTLY_LEGACY_CLASS),
      ({ sum, count }) =>
        count > 0 ? getValueClass(scale, sum / count) : NO_VALUE_CLASS
    ),
  };
}

/** Returns the meaning of each carrier's own mean, without duplicates. */
function getCarrierMeanings(
  heatCell: HeatCell,
  scale: ValueScale
): Set<string | undefined> {
  const means = groupByCarrier(heatCell).map(entries =>
    getMean({
      sum: sumValues(entries, entry => entry.sum),
      count: sumValues(entries, entry => entry.count),
    })
  );
  return new Set(
    means
      .filter(mean => mean !== null)
      .map(mean => getValueClass(scale, mean).meaning)
  );
}

/** Returns what the cell's class means for a person, if that holds for all of it. */
export function getHeatCellMeaning(
  heatCell: HeatCell,
  classifier: HeatClassifier
): string | undefined {
  if (classifier.hasPartialOutage(heatCell)) {
    return 'It depends on the carrier: some lack service or LTE';
  }
  const { scale, getClass } = classifier;
  const valueClass = getClass(heatCell);
  if (!scale?.classes.includes(valueClass)) {
    return valueClass.meaning;
  }
  // A strong 2G or 3G signal does not give the data speed of its class.
  if (getServiceState(heatCell.breakdown) === 'mostlyLegacy') {
    return MOSTLY_LEGACY_CLASS.meaning;
  }
  return getCarrierMeanings(heatCell, scale).size > 1
    ? 'On average; it depends on the carrier'
    : valueClass.meaning;
}

/** In the `topCarrier` view, each of the first `carriers` gets its own colour. */
export function createHeatClassifier(
  view: HeatView,
  daylightPeriod: DaylightPeriod | null,
  carriers: string[] = []
): HeatClassifier {
  switch (view) {
    case 'networkType':
      return createNetworkClassifier();
    case 'topCarrier':
      return createTopCarrierClassifier(carriers);
    default:
      return createMetricClassifier(view, daylightPeriod);
  }
}
