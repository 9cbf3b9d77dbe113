// Changes what the Map screen shows, from any screen.
import { useServices } from '../../context/ServicesContext';
import type { MapSelection } from '../../stores/mapSelectionStore';

export function useUpdateMapSelection(): (
  changes: Partial<MapSelection>
) => void {
  return useServices().mapSelectionStore.setState;
}
