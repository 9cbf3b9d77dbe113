// The further radio details of the serving cell.
import type { ReactElement } from 'react';

import { MISSING_VALUE } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { CellDetail } from '../../models/reading';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';

interface CellDetailSectionProps {
  cellDetail: CellDetail;
}

export function CellDetailSection({
  cellDetail,
}: CellDetailSectionProps): ReactElement {
  const { formatValue } = useFormatter();
  const { mcc, mnc, tac, pci, arfcn } = cellDetail;
  const identifiers = [
    ['MCC and MNC', 'Country and network code', mcc ? `${mcc}-${mnc}` : null],
    ['TAC', 'Tracking or location area', tac],
    ['PCI', 'The cell’s code on the air', pci],
    ['ARFCN', 'Radio channel number', arfcn],
  ] as const;
  return (
    <Section title="Serving cell">
      <StatisticTiles
        statistics={[
          { label: 'RSRP (dBm)', value: formatValue('rsrp', cellDetail.rsrp) },
          { label: 'RSRQ (dB)', value: formatValue('rsrq', cellDetail.rsrq) },
          { label: 'RSSI (dBm)', value: formatValue('rssi', cellDetail.rssi) },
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
        {identifiers.map(([title, subtitle, value]) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            value={String(value ?? MISSING_VALUE)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
