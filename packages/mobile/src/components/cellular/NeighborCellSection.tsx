// The other cells that the modem hears, each compared with the serving one.
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import {
  getPhysicalCellKey,
  type NeighborCell,
} from '../../models/neighborCell';
import type { CellularMeasurement } from '../../models/reading';
import { getBand } from '../../signals/cellular/band';
import {
  describeLevelDifference,
  getIdentifierNames,
} from '../../signals/cellular/cellLabels';
import { getValueScale } from '../../signals/signalDefinitions';
import { getValueClass } from '../../signals/valueClasses';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

interface NeighborCellSectionProps {
  measurement: CellularMeasurement;
}

export function NeighborCellSection({
  measurement,
}: NeighborCellSectionProps): ReactElement | null {
  const { formatQuantity } = useFormatter();
  const { neighborCells, mcc } = measurement.cellDetail;
  const scale = getValueScale('signalStrength');

  function renderRow(cell: NeighborCell): ReactElement {
    const { networkType, pci, strengthDbm } = cell;
    return (
      <ListRow
        key={getPhysicalCellKey(cell)}
        leading={<ClassSwatch valueClass={getValueClass(scale, strengthDbm)} />}
        title={joinDetails(
          networkType === 'NR' ? '5G' : networkType,
          getBand({ ...cell, mcc })?.name,
          pci !== null && `${getIdentifierNames(networkType).pci} ${pci}`
        )}
        subtitle={describeLevelDifference(cell, measurement) ?? undefined}
        value={formatQuantity('signalStrength', strengthDbm)}
      />
    );
  }

  return neighborCells.length > 0 ? (
    <Section title="Neighbour cells">
      <ListGroup>{neighborCells.map(renderRow)}</ListGroup>
    </Section>
  ) : null;
}
