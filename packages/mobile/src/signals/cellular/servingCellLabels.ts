// Names the serving cells of a survey in the user's words.
import { joinDetails } from '../../helpers/formatNumber';
import { NETWORK_TYPE_LABELS } from '../labels';
import { getBand } from './band';
import type { ServingCellSummary } from './CellularSummarizer';
import { describeSite, getSite } from './site';

export function getServingCellTitle({
  cellId,
  pci,
}: ServingCellSummary): string {
  if (cellId !== '') {
    return `Cell ${cellId}`;
  }
  return pci === null ? 'Unidentified cell' : `Cell with PCI ${pci}`;
}

/** Returns a text such as "LTE B20". */
export function describeRadio(servingCell: ServingCellSummary): string {
  const networkLabel = NETWORK_TYPE_LABELS[servingCell.networkType];
  const band = getBand(servingCell);
  return band ? `${networkLabel} ${band.name}` : networkLabel;
}

export function describeServingCell(
  servingCell: ServingCellSummary,
  carrierName: string
): string {
  const site = getSite(servingCell);
  return joinDetails(
    `${carrierName} ${describeRadio(servingCell)}`,
    site && describeSite(site)
  );
}
