// Opens Map on an area, without any filter that could hide its readings.
import { useNavigation } from '@react-navigation/native';
import type { SignalType } from '@wavetrail/shared';

import type { HeatLayer } from '../../models/heatQuery';
import { EMPTY_MAP_FILTERS } from '../../stores/mapSelectionStore';
import type { MapFocus } from './useCoverageCamera';
import { useUpdateMapSelection } from './useUpdateMapSelection';

interface MapDestination extends MapFocus {
  layer: HeatLayer;
  signalType: SignalType;
  uploadedBy?: string | null;
}

export function useShowOnMap(): (destination: MapDestination) => void {
  const navigation = useNavigation();
  const updateMapSelection = useUpdateMapSelection();
  return ({ layer, signalType, uploadedBy = null, ...params }) => {
    updateMapSelection({ ...EMPTY_MAP_FILTERS, layer, signalType, uploadedBy });
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  };
}
