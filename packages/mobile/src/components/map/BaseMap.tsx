// The platform's map in the app's theme. It is active while its screen is.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import type { MapCanvasProps } from '../../platform/MapCanvas';

export type BaseMapProps = Omit<MapCanvasProps, 'colorScheme' | 'isActive'>;

export function BaseMap(props: BaseMapProps): ReactElement {
  const { MapCanvas } = useServices().platform;
  const { colorScheme } = useDesignTokens();
  const isFocused = useIsFocused();
  return (
    <MapCanvas {...props} colorScheme={colorScheme} isActive={isFocused} />
  );
}
