// Detects a change of serving cell between two cellular readings.
import type { CellDetail } from '../../models/reading';

type CellIdentity = Pick<CellDetail, 'networkType' | 'cellId' | 'pci'>;

/** Losing or regaining service is not a handover. */
export function isHandover(
  previous: CellIdentity,
  current: CellIdentity
): boolean {
  const networkTypes = [previous.networkType, current.networkType];
  if (networkTypes.includes('none')) {
    return false;
  }
  if (
    previous.networkType !== current.networkType &&
    !networkTypes.includes('unknown')
  ) {
    return true;
  }
  if (previous.cellId !== '' && current.cellId !== '') {
    return previous.cellId !== current.cellId;
  }
  return (
    previous.pci !== null &&
    current.pci !== null &&
    previous.pci !== current.pci
  );
}
