// The cellular part of Survey Detail: network types, serving cells and handovers.
import type { ReactElement } from 'react';

import { listNetworkStatistics } from '../../signals/cellular/servingCellLabels';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ShareBar } from '../chart/ShareBar';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';
import { HandoverList } from './HandoverList';
import { ServingCellList } from './ServingCellList';

export function CellularSections({
  analysis,
  onShowTimeRange,
  onHighlightServingCell,
}: SurveySectionsProps): ReactElement {
  const {
    metric,
    networkTypeShares = [],
    servingCells = [],
    handovers = [],
  } = analysis;
  return (
    <>
      <Section title="Network">
        <StatisticTiles
          statistics={listNetworkStatistics({
            networkTypeShares,
            servingCells,
            handovers,
          })}
        />
        <ShareBar shares={networkTypeShares} />
      </Section>
      {servingCells.length > 0 && (
        <ServingCellList
          servingCells={servingCells}
          handovers={handovers}
          metric={metric}
          onSelect={onHighlightServingCell}
        />
      )}
      {handovers.length > 0 && (
        <HandoverList
          handovers={handovers}
          metric={metric}
          onShowTime={onShowTimeRange}
        />
      )}
    </>
  );
}
