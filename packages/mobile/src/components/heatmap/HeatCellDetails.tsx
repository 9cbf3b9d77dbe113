// The figures of the heat cell that the user tapped.
import {
  formatUtcDate,
  getGridCellBounds,
  getGridCellCenter,
  type HeatCell,
  type Metric,
} from '@wavetrail/shared';
import { greatest, rollup, sort, sum } from 'd3-array';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import {
  formatAgainstLimits,
  formatCoordinate,
  formatNumber,
  joinDetails,
} from '../../helpers/formatNumber';
import { formatDate, formatDateTime } from '../../helpers/formatTime';
import { getDistanceM } from '../../helpers/geometry';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { HeatLayer } from '../../models/heatQuery';
import {
  getMean,
  type HeatClassifier,
} from '../../services/heatmap/heatClassifier';
import { getNetworkTypeShares } from '../../signals/classShares';
import { getCarrierLabel, NETWORK_TYPE_LABELS } from '../../signals/labels';
import {
  getDefinitionOfMetric,
  METRIC_DISPLAYS,
} from '../../signals/signalDefinitions';
import { ShareBar } from '../chart/ShareBar';
import { ValueBars } from '../chart/ValueBars';
import { AppText } from '../common/AppText';
import { SheetHeader } from '../common/SheetHeader';
import { StatisticTiles } from '../common/StatisticTiles';

interface HeatCellDetailsProps {
  heatCell: HeatCell;
  layer: HeatLayer;
  zoomLevel: number;
  metric: Metric;
  classifier: HeatClassifier;
  onClose(): void;
}

/** The top carrier is the one with the most samples in the cell. */
function getTopCarrier({ breakdown }: HeatCell): string {
  const sampleCounts = rollup(
    breakdown,
    entries => sum(entries, entry => entry.sampleCount),
    entry => entry.carrier
  );
  return getCarrierLabel(
    greatest(sampleCounts, ([, count]) => count)?.[0] ?? null
  );
}

/** The server reports only the UTC day. */
function formatLastMeasuredAt(timeMs: number, layer: HeatLayer): string {
  return layer === 'personal'
    ? formatDateTime(timeMs)
    : formatDate(parseISO(formatUtcDate(timeMs)).getTime());
}

export function HeatCellDetails({
  heatCell,
  layer,
  zoomLevel,
  metric,
  classifier,
  onClose,
}: HeatCellDetailsProps): ReactElement {
  const { formatValue, formatDistance, getUnitSymbol } = useFormatter();
  const { min, max, count, sampleCount, breakdown, lastMeasuredAt } = heatCell;
  const { hasCarriers } = getDefinitionOfMetric(metric);
  const { south, north } = getGridCellBounds(heatCell, zoomLevel);
  const sizeM = getDistanceM({ lat: south, lon: 0 }, { lat: north, lon: 0 });
  const meanText = formatAgainstLimits(
    getMean(heatCell),
    classifier.scale?.breaks ?? [],
    value => formatValue(metric, value)
  );
  const extremes = [
    { label: 'Min', value: formatValue(metric, min) },
    { label: 'Max', value: formatValue(metric, max) },
  ];
  const carrierMeans = breakdown
    .filter(entry => entry.count > 0)
    .map(({ carrier, networkType, ...totals }) => ({
      label: `${getCarrierLabel(carrier)} ${NETWORK_TYPE_LABELS[networkType ?? 'unknown']}`,
      value: totals.sum / totals.count,
    }));

  return (
    <>
      <SheetHeader
        title={classifier.getClass(heatCell).label}
        subtitle={joinDetails(
          `${METRIC_DISPLAYS[metric].label} in ${getUnitSymbol(metric)}`,
          hasCarriers && `Top carrier ${getTopCarrier(heatCell)}`
        )}
        onClose={onClose}
      />
      <StatisticTiles
        statistics={[
          { label: 'Mean', value: meanText },
          ...(min === null ? [] : extremes),
          { label: 'Samples', value: formatNumber(sampleCount) },
        ]}
      />
      {hasCarriers && (
        <>
          <ValueBars
            metric={metric}
            bars={sort(carrierMeans, bar => -bar.value)}
          />
          <ShareBar shares={getNetworkTypeShares(breakdown)} />
        </>
      )}
      <AppText variant="secondary" color="secondaryText">
        {count > 0 &&
          count < sampleCount &&
          `${formatNumber(count)} of ${formatNumber(sampleCount)} samples gave a fresh value\n`}
        {`${formatDistance(sizeM)} cell at ${formatCoordinate(getGridCellCenter(heatCell, zoomLevel))}`}
        {lastMeasuredAt !== null &&
          `\nLast measured ${formatLastMeasuredAt(lastMeasuredAt, layer)}`}
      </AppText>
    </>
  );
}
