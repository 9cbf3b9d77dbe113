// The fleet whose layer is selected on Map although the user has been removed
// from it, or its owner has deleted it.
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';

export function useFormerFleetName(): string | null {
  const { fleetStore, mapSelectionStore } = useServices();
  const selectedLayer = useStore(mapSelectionStore, state => state.layer);
  const fleetName = useStore(fleetStore, state => state.removedFromFleetName);
  return selectedLayer === 'fleet' ? fleetName : null;
}
