// The heat cell that the user tapped: its class and meaning, figures and carriers.
import { skipToken, useQuery } from '@tanstack/react-query';
import { getGridCellKey, type HeatCell } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  formatAgainstLimits,
  formatNumber,
  joinDetails,
} from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { SelectedHeatCell } from '../../hooks/heatmap/useMapCard';
import { findTopCarrier } from '../../services/heatmap/carrierCoverage';
import {
  getCoverageFilter,
  isCoverageFilter,
} from '../../services/heatmap/coverageHoles';
import {
  getHeatCellMeaning,
  getMean,
  type HeatClassifier,
} from '../../services/heatmap/heatClassifier';
import { getCarrierLabel } from '../../signals/labels';
import {
  getDefinitionOfMetric,
  METRIC_DISPLAYS,
} from '../../signals/signalDefinitions';
import { AppText } from '../common/AppText';
import { SheetHeader } from '../common/SheetHeader';
import { StatisticTiles } from '../common/StatisticTiles';
import { HeatCellCarriers } from './HeatCellCarriers';

interface HeatCellCardProps extends SelectedHeatCell {
  classifier: HeatClassifier;
  onClose(): void;
}

/** Carriers are judged on RSRP and on all of their samples, whatever is drawn. */
function useCoverageCell({
  heatmap,
  heatCell,
}: SelectedHeatCell): HeatCell | null {
  const { heatAnalyzer } = useServices();
  const { query } = heatmap.request;
  const { data = null } = useQuery({
    queryKey: ['coverageCell', heatmap.zoomLevel, getGridCellKey(heatCell)],
    queryFn: isCoverageFilter(query)
      ? skipToken
      : ({ signal }) =>
          heatAnalyzer.loadHeatCell(
            heatmap,
            heatCell,
            getCoverageFilter(query),
            signal
          ),
  });
  if (!getDefinitionOfMetric(query.metric).hasCarriers) {
    return null;
  }
  return isCoverageFilter(query) ? heatCell : data;
}

export function HeatCellCard({
  classifier,
  onClose,
  ...selectedCell
}: HeatCellCardProps): ReactElement {
  const { formatValue, getUnitSymbol } = useFormatter();
  const { heatCell, heatmap } = selectedCell;
  const { min, max, sampleCount } = heatCell;
  const { metric } = heatmap.request.query;
  const coverageCell = useCoverageCell(selectedCell);
  const topCarrier = coverageCell && findTopCarrier(coverageCell);
  const meanText = formatAgainstLimits(
    getMean(heatCell),
    classifier.scale?.breaks ?? [],
    value => formatValue(metric, value)
  );
  const extremes = [
    { label: 'Min', value: formatValue(metric, min) },
    { label: 'Max', value: formatValue(metric, max) },
  ];

  return (
    <>
      <SheetHeader
        title={classifier.getClass(heatCell).label}
        subtitle={getHeatCellMeaning(heatCell, classifier)}
        onClose={onClose}
      />
      <StatisticTiles
        statistics={[
          { label: 'Mean', value: meanText },
          ...(min === null ? [] : extremes),
          {
            label: sampleCount === 1 ? 'Sample' : 'Samples',
            value: formatNumber(sampleCount),
          },
        ]}
      />
      <AppText variant="secondary" color="secondaryText">
        {joinDetails(
          `${METRIC_DISPLAYS[metric].label} in ${getUnitSymbol(metric)}`,
          topCarrier && `Top carrier ${getCarrierLabel(topCarrier.carrier)}`
        )}
      </AppText>
      {coverageCell && <HeatCellCarriers heatCell={coverageCell} />}
    </>
  );
}
