// The cellular part of Survey Detail: network types and serving cells.
import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import {
  formatCount,
  formatNumber,
  formatShare,
  joinDetails,
} from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import { getMean } from '../../services/heatmap/heatClassifier';
import type { ServingCellSummary } from '../../signals/cellular/CellularSummarizer';
import { NETWORK_TYPE_LABELS } from '../../signals/labels';
import {
  NETWORK_TYPE_CLASSES,
  NO_SERVICE_CLASS,
} from '../../signals/valueClasses';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ShareBar } from '../chart/ShareBar';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

function getServingCellTitle({ cellId, pci }: ServingCellSummary): string {
  if (cellId !== '') {
    return `Cell ${cellId}`;
  }
  return pci === null ? 'Unidentified cell' : `Cell with PCI ${pci}`;
}

export function CellularSections({
  analysis,
  onShowTimeRange,
}: SurveySectionsProps): ReactElement {
  const getCarrierName = useCarrierName();
  const { formatQuantity } = useFormatter();
  const { metric, networkTypeShares = [], servingCells = [] } = analysis;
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
            {
              label: 'Handovers',
              value: formatNumber(
                sum(servingCells, servingCell => servingCell.handoverCount)
              ),
            },
          ]}
        />
        <ShareBar shares={networkTypeShares} />
      </Section>
      {servingCells.length > 0 && (
        <Section title="Serving cells">
          <PagedList
            items={servingCells}
            renderRow={servingCell => (
              <ListRow
                key={servingCell.key}
                leading={
                  <ClassSwatch
                    valueClass={NETWORK_TYPE_CLASSES[servingCell.networkType]}
                  />
                }
                title={getServingCellTitle(servingCell)}
                subtitle={`${getCarrierName(servingCell)} ${NETWORK_TYPE_LABELS[servingCell.networkType]}\n${joinDetails(
                  formatCount(servingCell.readingCount, 'reading'),
                  servingCell.handoverCount > 0 &&
                    formatCount(servingCell.handoverCount, 'handover')
                )}`}
                value={formatQuantity(metric, getMean(servingCell))}
                hasChevron
                onPress={() => onShowTimeRange?.(servingCell.firstServedAt)}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}
