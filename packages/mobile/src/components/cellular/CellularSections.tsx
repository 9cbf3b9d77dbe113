// The cellular part of Survey Detail: network types, serving cells and handovers.
import type { ReactElement } from 'react';

import { formatNumber, formatShare } from '../../helpers/formatNumber';
import { NO_SERVICE_CLASS } from '../../signals/valueClasses';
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
  const noServiceShare =
    networkTypeShares.find(({ valueClass }) => valueClass === NO_SERVICE_CLASS)
      ?.share ?? 0;
  return (
    <>
      <Section title="Network">
        <StatisticTiles
          statistics={[
            { label: 'No service', value: formatShare(noServiceShare) },
            {
              label: 'Serving cells',
              value: formatNumber(servingCells.length),
            },
            { label: 'Handovers', value: formatNumber(handovers.length) },
          ]}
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
