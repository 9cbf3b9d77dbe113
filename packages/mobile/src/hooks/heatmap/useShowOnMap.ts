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
}

export function useShowOnMap(): (destination: MapDestination) => void {
  const navigation = useNavigation();
  const updateMapSelection = useUpdateMapSelection();
  return ({ layer, signalType, ...params }) => {
    updateMapSelection({ ...EMPTY_MAP_FILTERS, layer, signalType });
    navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true });
  };
}
