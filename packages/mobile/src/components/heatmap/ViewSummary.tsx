// The map in words: class shares, carriers compared and the worst cells.
import {
  getGridCellCenter,
  getGridCellKey,
  type Coordinate,
  type HeatResult,
  type Metric,
} from '@wavetrail/shared';
import type { ReactElement } from 'react';

import {
  formatAgainstLimits,
  formatCoordinate,
  formatCount,
} from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import {
  getMean,
  type HeatClassifier,
} from '../../services/heatmap/heatClassifier';
import {
  compareCarriers,
  findWorstHeatCells,
} from '../../services/heatmap/heatSummary';
import { getClassShares } from '../../signals/classShares';
import { getCarrierLabel, NETWORK_TYPE_LABELS } from '../../signals/labels';
import { getDefinitionOfMetric } from '../../signals/signalDefinitions';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ShareBar } from '../chart/ShareBar';
import { ValueBars } from '../chart/ValueBars';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface ViewSummaryProps {
  heatResult: HeatResult;
  metric: Metric;
  classifier: HeatClassifier;
  onHeatCellPress(center: Coordinate): void;
}

const WORST_HEAT_CELL_COUNT = 5;

export function ViewSummary({
  heatResult: { heatCells, zoomLevel },
  metric,
  classifier: { scale, classes, getClass },
  onHeatCellPress,
}: ViewSummaryProps): ReactElement {
  const { formatQuantity } = useFormatter();
  const isLowWorse = scale?.isLowWorse ?? true;
  const formatMean = (mean: number | null): string =>
    formatAgainstLimits(mean, scale?.breaks ?? [], value =>
      formatQuantity(metric, value)
    );

  return (
    <>
      <Section title={`${formatCount(heatCells.length, 'cell')} in view`}>
        <ShareBar shares={getClassShares(classes, heatCells, getClass)} />
      </Section>
      {compareCarriers(heatCells).map(comparison => (
        <Section
          key={comparison.networkType}
          title={`Carriers on ${NETWORK_TYPE_LABELS[comparison.networkType]}`}
          note={`Compared on the ${formatCount(comparison.commonHeatCellCount, 'cell')} they have in common.`}
        >
          <ValueBars
            metric={metric}
            bars={comparison.carrierMeans.map(({ carrier, mean }) => ({
              label: getCarrierLabel(carrier),
              value: mean,
            }))}
          />
        </Section>
      ))}
      <Section title={getDefinitionOfMetric(metric).worstHeatCellsTitle}>
        <ListGroup>
          {findWorstHeatCells(heatCells, isLowWorse, WORST_HEAT_CELL_COUNT).map(
            heatCell => {
              const valueClass = getClass(heatCell);
              const center = getGridCellCenter(heatCell, zoomLevel);
              return (
                <ListRow
                  key={getGridCellKey(heatCell)}
                  leading={<ClassSwatch valueClass={valueClass} />}
                  title={valueClass.label}
                  subtitle={formatCoordinate(center)}
                  value={
                    valueClass.shape === 'square'
                      ? formatMean(getMean(heatCell))
                      : undefined
                  }
                  hasChevron
                  onPress={() => onHeatCellPress(center)}
                />
              );
            }
          )}
        </ListGroup>
      </Section>
    </>
  );
}
