// The figures of a comparison's series side by side.
import {
  formatCount,
  formatRatio,
  MISSING_VALUE,
} from '../../helpers/formatNumber';
import type {
  ComparedSeries,
  SignalState,
  SurveyComparison,
} from '../../models/comparison';
import {
  formatAmount,
  formatCoverageShare,
  getVerdictLabel,
  SHORT_VERDICT_LABELS,
} from '../evaluation/evaluationSentence';
import { getValueScale } from '../signalDefinitions';
import type { UnitFormatter } from '../unitFormatter';
import { formatLevel, LOCATION_NOUNS } from './changeLabels';

export interface ComparisonRow {
  key: string;
  label: string;
  /** One for each series. */
  values: string[];
}

type RowDefinition = Omit<ComparisonRow, 'values'> & {
  getValue(series: ComparedSeries, index: number): string | null;
};

/** Omits a row in which no series has a value. */
export function listComparisonRows(
  { series, locations, metric, basis }: SurveyComparison,
  formatter: UnitFormatter
): ComparisonRow[] {
  const { formatQuantity } = formatter;
  const hasMedianSignal = series.some(
    ({ medianLevel }) => medianLevel?.state === 'signal'
  );
  const noun = LOCATION_NOUNS[basis];

  function formatStateCount(
    seriesIndex: number,
    states: SignalState[]
  ): string | null {
    const matches = locations.filter(({ levels }) =>
      levels.some(({ state }) => states.includes(state))
    );
    const ownMatches = matches.filter(({ levels }) =>
      states.includes(levels[seriesIndex].state)
    );
    return matches.length > 0 ? formatCount(ownMatches.length, noun) : null;
  }

  const definitions: RowDefinition[] = [
    {
      key: 'verdict',
      label: 'Result',
      getValue: ({ evaluation }) =>
        getVerdictLabel(evaluation, SHORT_VERDICT_LABELS),
    },
    {
      key: 'coverageShare',
      label: 'Met the target',
      getValue: ({ evaluation: { coverageShare, target, verdictReason } }) =>
        coverageShare === null || verdictReason === 'daylight'
          ? null
          : formatCoverageShare(coverageShare, target),
    },
    {
      key: 'median',
      label: 'Median',
      getValue: ({ medianLevel }) =>
        // Beside an RSRP, a 2G or 3G value would look stronger than it is.
        hasMedianSignal &&
        (medianLevel?.state === '2G' || medianLevel?.state === '3G')
          ? medianLevel.state
          : formatLevel(medianLevel, metric, formatter),
    },
    {
      key: 'mean',
      label: 'Mean',
      getValue: ({ evaluation: { lighting } }) =>
        lighting &&
        (lighting.illuminance.isSaturated ? '≥' : '') +
          formatQuantity(metric, lighting.illuminance.meanLux),
    },
    {
      key: 'minimum',
      label: 'Minimum',
      getValue: ({ evaluation: { lighting } }) =>
        lighting && formatQuantity(metric, lighting.illuminance.minLux),
    },
    {
      key: 'uniformity',
      label: 'Uniformity (U0)',
      getValue: ({ evaluation }) => {
        const uniformity = evaluation.lighting?.illuminance.uniformity ?? null;
        return uniformity === null ? null : formatRatio(uniformity);
      },
    },
    {
      key: 'legacyNetwork',
      label: 'Mostly 2G/3G',
      getValue: (_, index) => formatStateCount(index, ['2G', '3G']),
    },
    {
      key: 'noSignal',
      label: getValueScale(metric).noSignalClass.label,
      getValue: (_, index) => formatStateCount(index, ['noSignal']),
    },
    {
      key: 'measuredAmount',
      label: 'Measured',
      getValue: ({ evaluation: { route } }) =>
        route && formatAmount(route.measuredAmount, route.basis, formatter),
    },
  ];
  return definitions.flatMap(({ key, label, getValue }) => {
    const values = series.map(getValue);
    return values.some(Boolean)
      ? { key, label, values: values.map(value => value ?? MISSING_VALUE) }
      : [];
  });
}
