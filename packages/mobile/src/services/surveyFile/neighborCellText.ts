// The text of the neighbor_cells column: `LTE/1300/7/-101/-14 3G/10612/88/-90/`.
import {
  decodeNeighborCell,
  encodeNeighborCell,
  RADIO_NETWORK_TYPES,
  type NeighborCell,
  type RadioNetworkType,
} from '../../models/neighborCell';

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;
const CELL_PATTERN = new RegExp(
  String.raw`^(${RADIO_NETWORK_TYPES.join('|')})/(\d{1,9})?/(\d{1,9})?/(${DECIMAL})/(${DECIMAL})?$`
);

function parseOptionalNumber(text: string | undefined): number | null {
  return text === undefined ? null : Number(text);
}

export function formatNeighborCells(cells: readonly NeighborCell[]): string {
  return cells.map(cell => encodeNeighborCell(cell).join('/')).join(' ');
}

/** Leaves out an entry that does not match the format. */
export function parseNeighborCells(text: string): NeighborCell[] {
  return text.split(' ').flatMap(entry => {
    const match = CELL_PATTERN.exec(entry.toUpperCase());
    if (!match) {
      return [];
    }
    const [, networkType, arfcn, pci, strengthDbm, rsrq] = match;
    return decodeNeighborCell([
      networkType as RadioNetworkType,
      parseOptionalNumber(arfcn),
      parseOptionalNumber(pci),
      Number(strengthDbm),
      parseOptionalNumber(rsrq),
    ]);
  });
}
