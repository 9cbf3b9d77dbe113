// The signal and identity of a measurement's serving cell, and its neighbours.
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { CellularMeasurement } from '../../models/reading';
import { listIdentityRows } from '../../signals/cellular/cellLabels';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';
import { NeighborCellSection } from './NeighborCellSection';

interface CellDetailSectionProps {
  measurement: CellularMeasurement;
}

export function CellDetailSection({
  measurement,
}: CellDetailSectionProps): ReactElement {
  const { formatValue } = useFormatter();
  const { cellDetail } = measurement;
  if (cellDetail.networkType === 'none') {
    return (
      <Section title="Serving cell" note="None: there is no service here." />
    );
  }
  return (
    <>
      <Section title="Serving cell">
        <StatisticTiles
          statistics={[
            {
              label: 'RSRP (dBm)',
              value: formatValue('rsrp', cellDetail.rsrp),
            },
            { label: 'RSRQ (dB)', value: formatValue('rsrq', cellDetail.rsrq) },
            {
              label: 'RSSI (dBm)',
              value: formatValue('rssi', cellDetail.rssi),
            },
            { label: 'SINR (dB)', value: formatValue('sinr', cellDetail.sinr) },
          ]}
        />
        {cellDetail.nrRsrp !== null && (
          <StatisticTiles
            statistics={[
              {
                label: '5G RSRP (dBm)',
                value: formatValue('rsrp', cellDetail.nrRsrp),
              },
              {
                label: '5G RSRQ (dB)',
                value: formatValue('rsrq', cellDetail.nrRsrq),
              },
              {
                label: '5G SINR (dB)',
                value: formatValue('sinr', cellDetail.nrSinr),
              },
            ]}
          />
        )}
        <ListGroup>
          {listIdentityRows(cellDetail).map(row => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>
      </Section>
      <NeighborCellSection measurement={measurement} />
    </>
  );
}
