// The cells that served a survey. A tap highlights where one served.
import type { Metric } from '@wavetrail/shared';
import { useMemo, type ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import { getMean } from '../../services/heatmap/heatClassifier';
import { assignServingCellClasses } from '../../signals/cellular/cellularColorings';
import type {
  CellularSummary,
  ServingCellSummary,
} from '../../signals/cellular/CellularSummarizer';
import {
  describeServingCell,
  getServingCellTitle,
} from '../../signals/cellular/servingCellLabels';
import { NO_VALUE_CLASS } from '../../signals/valueClasses';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import { Section } from '../common/Section';

interface ServingCellListProps extends Pick<
  CellularSummary,
  'servingCells' | 'handovers'
> {
  metric: Metric;
  onSelect?(servingCell: ServingCellSummary): void;
}

const TITLE = 'Serving cells';

export function ServingCellList({
  servingCells,
  handovers,
  metric,
  onSelect,
}: ServingCellListProps): ReactElement {
  const getCarrierName = useCarrierName();
  const { formatQuantity } = useFormatter();
  const classesByKey = useMemo(
    () => assignServingCellClasses({ servingCells, handovers }),
    [servingCells, handovers]
  );
  const getDescription = (servingCell: ServingCellSummary): string =>
    describeServingCell(servingCell, getCarrierName(servingCell));
  return (
    <Section title={TITLE}>
      <SearchableList
        title={TITLE}
        searchPlaceholder="Cell ID, eNB, band or network"
        items={servingCells}
        getKey={servingCell => servingCell.key}
        getSearchText={servingCell =>
          `${getServingCellTitle(servingCell)} ${getDescription(servingCell)}`
        }
        renderRow={(servingCell, { closeSearch }) => (
          <ListRow
            leading={
              <ClassSwatch
                valueClass={classesByKey.get(servingCell.key) ?? NO_VALUE_CLASS}
              />
            }
            title={getServingCellTitle(servingCell)}
            subtitle={`${getDescription(servingCell)}\n${formatCount(servingCell.readingCount, 'reading')}`}
            value={formatQuantity(metric, getMean(servingCell))}
            hasChevron
            onPress={() => closeSearch(() => onSelect?.(servingCell))}
          />
        )}
      />
    </Section>
  );
}
