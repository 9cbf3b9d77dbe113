// Describes the serving cells and handovers of a survey in the user's words.
import {
  formatNumber,
  formatShare,
  joinDetails,
} from '../../helpers/formatNumber';
import { NETWORK_TYPE_LABELS } from '../labels';
import type { Statistic } from '../statisticLabels';
import { NO_SERVICE_CLASS } from '../valueClasses';
import { getBand } from './band';
import {
  MAX_PING_PONG_SEC,
  type CellularSummary,
  type Handover,
  type ServingCellSummary,
} from './CellularSummarizer';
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

export function listNetworkStatistics({
  networkTypeShares,
  servingCells,
  handovers,
}: CellularSummary): Statistic[] {
  const noServiceShare =
    networkTypeShares.find(({ valueClass }) => valueClass === NO_SERVICE_CLASS)
      ?.share ?? 0;
  return [
    { label: 'No service', value: formatShare(noServiceShare) },
    { label: 'Serving cells', value: formatNumber(servingCells.length) },
    { label: 'Handovers', value: formatNumber(handovers.length) },
  ];
}

export function describePingPongs(handovers: Handover[]): string | undefined {
  const count = handovers.filter(handover => handover.isPingPong).length;
  return count === 0
    ? undefined
    : `${formatNumber(count)} of ${formatNumber(handovers.length)} went back to the previous cell within ${MAX_PING_PONG_SEC} s, which is a ping-pong.`;
}
