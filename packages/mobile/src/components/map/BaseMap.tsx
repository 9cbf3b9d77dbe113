// The platform's map in the app's theme. It is active while its screen is.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import type { MapCamera, MapCanvasProps } from '../../platform/MapCanvas';

/** For a map that has neither data nor a position to show. */
export const OVERVIEW_CAMERA: MapCamera = {
  bounds: { west: -25, south: 20, east: 45, north: 62 },
};

export type BaseMapProps = Omit<MapCanvasProps, 'colorScheme' | 'isActive'>;

export function BaseMap(props: BaseMapProps): ReactElement {
  const { MapCanvas } = useServices().platform;
  const { colorScheme } = useDesignTokens();
  const isFocused = useIsFocused();
  return (
    <MapCanvas {...props} colorScheme={colorScheme} isActive={isFocused} />
  );
}
