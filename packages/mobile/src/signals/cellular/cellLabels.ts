// Describes a serving cell and its neighbours in the user's words.
import { isLegacyNetworkType, type NetworkType } from '@wavetrail/shared';

import { formatNumber, joinDetails } from '../../helpers/formatNumber';
import type { CellDetail } from '../../models/cellDetail';
import type { NeighborCell } from '../../models/neighborCell';
import type { CellularMeasurement } from '../../models/reading';
import { describeBand, getBand, getNrLegBand, restoreArfcn } from './band';
import { describeSite, getSite } from './site';

type IdentifierNames = Record<'tac' | 'pci', string>;

const LEGACY_IDENTIFIER_NAMES: Partial<Record<NetworkType, IdentifierNames>> = {
  '2G': { tac: 'LAC', pci: 'BSIC' },
  '3G': { tac: 'LAC', pci: 'PSC' },
};

export interface IdentityRow {
  title: string;
  subtitle: string;
  value: string;
}

export function getIdentifierNames(networkType: NetworkType): IdentifierNames {
  return LEGACY_IDENTIFIER_NAMES[networkType] ?? { tac: 'TAC', pci: 'PCI' };
}

/** Returns the parts of the serving cell's identity that are known. */
export function listIdentityRows(cellDetail: CellDetail): IdentityRow[] {
  const { networkType, mcc, mnc, cellId, tac, pci, nrPci, nrArfcn } =
    cellDetail;
  const names = getIdentifierNames(networkType);
  const band = getBand(cellDetail);
  const nrBand = getNrLegBand(cellDetail);
  const site = getSite(cellDetail);
  const nrIdentity = joinDetails(
    nrPci !== null && `PCI ${nrPci}`,
    nrArfcn !== null && `ARFCN ${nrArfcn}`
  );
  const rows = [
    ['Band', 'Frequency band', band && describeBand(band)],
    [
      '5G band',
      nrIdentity || 'Used beside LTE',
      nrBand && describeBand(nrBand),
    ],
    ['Site', 'Base station', site && describeSite(site)],
    ['Cell ID', 'The cell’s number in its network', cellId || null],
    [names.pci, 'The cell’s code on the air', pci],
    [names.tac, 'Tracking or location area', tac],
    ['ARFCN', 'Radio channel number', restoreArfcn(cellDetail)],
    ['MCC and MNC', 'Country and network code', mcc ? `${mcc}-${mnc}` : null],
  ] as const;
  return rows.flatMap(([title, subtitle, value]) =>
    value === null ? [] : { title, subtitle, value: String(value) }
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
