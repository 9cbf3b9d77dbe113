// Describes a serving cell and its neighbours in the user's words.
import { isLegacyNetworkType, type NetworkType } from '@wavetrail/shared';

import { formatNumber, joinDetails } from '../../helpers/formatNumber';
import type { CellDetail } from '../../models/cellDetail';
import type { NeighborCell } from '../../models/neighborCell';
import type { CellularMeasurement } from '../../models/reading';
import {
  describeBand,
  getBand,
  getNrLegBand,
  restoreArfcn,
  type Band,
} from './band';
import { describeSite, getSite } from './site';

type IdentifierNames = Record<'tac' | 'pci', string>;

const LEGACY_IDENTIFIER_NAMES: Partial<Record<NetworkType, IdentifierNames>> = {
  '2G': { tac: 'LAC', pci: 'BSIC' },
  '3G': { tac: 'LAC', pci: 'PSC' },
};

interface IdentityRow {
  title: string;
  subtitle?: string;
  value: string;
}

export function getIdentifierNames(networkType: NetworkType): IdentifierNames {
  return LEGACY_IDENTIFIER_NAMES[networkType] ?? { tac: 'TAC', pci: 'PCI' };
}

/** Null if neither the band nor the channel is known. */
function describeChannelBand(
  band: Band | null,
  arfcn: number | null
): string | null {
  if (band) {
    return describeBand(band);
  }
  return arfcn === null ? null : 'Unknown';
}

/** Returns the parts of the serving cell's identity that are known. */
export function listIdentityRows(cellDetail: CellDetail): IdentityRow[] {
  const { networkType, mcc, mnc, cellId, tac, pci, nrPci, nrArfcn } =
    cellDetail;
  const names = getIdentifierNames(networkType);
  const arfcn = restoreArfcn(cellDetail);
  const site = getSite(cellDetail);
  const nrIdentity = joinDetails(
    nrArfcn !== null && `ARFCN ${nrArfcn}`,
    nrPci !== null && `PCI ${nrPci}`
  );
  const rows = [
    [
      'Band',
      arfcn !== null && `ARFCN ${arfcn}`,
      describeChannelBand(getBand(cellDetail), arfcn),
    ],
    [
      '5G band',
      nrIdentity,
      describeChannelBand(getNrLegBand(cellDetail), nrArfcn),
    ],
    ['Cell ID', site && describeSite(site), cellId || null],
    [names.pci, 'The cell’s code on the air', pci],
    [names.tac, 'Tracking or location area', tac],
    ['MCC and MNC', 'Country and network code', mcc ? `${mcc}-${mnc}` : null],
  ] as const;
  return rows.flatMap(([title, subtitle, value]) =>
    value === null
      ? []
      : { title, subtitle: subtitle || undefined, value: String(value) }
  );
}

/** Null unless both strengths are the same quantity, such as RSRP. */
export function describeLevelDifference(
  neighborCell: NeighborCell,
  { value, cellDetail }: CellularMeasurement
): string | null {
  const networkTypes = [neighborCell.networkType, cellDetail.networkType];
  const isComparable =
    networkTypes[0] === networkTypes[1] ||
    !networkTypes.some(isLegacyNetworkType);
  if (value === null || !isComparable) {
    return null;
  }
  const differenceDb = neighborCell.strengthDbm - value;
  if (differenceDb === 0) {
    return 'As strong as the serving cell';
  }
  const comparison = differenceDb > 0 ? 'stronger' : 'weaker';
  return `${formatNumber(Math.abs(differenceDb), 1)} dB ${comparison} than the serving cell`;
}
