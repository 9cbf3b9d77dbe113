// The platform's map in the app's theme, with a scale bar. It is active while
// its screen is.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import type { MapCanvasProps, MapViewport } from '../../platform/MapCanvas';
import { ScaleBar } from './ScaleBar';

export type BaseMapProps = Omit<MapCanvasProps, 'colorScheme' | 'isActive'>;

export function BaseMap({
  onViewportChange,
  ...props
}: BaseMapProps): ReactElement {
  const { MapCanvas } = useServices().platform;
  const { colorScheme } = useDesignTokens();
  const isFocused = useIsFocused();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const handleViewportChange = useCallback(
    (newViewport: MapViewport) => {
      setViewport(newViewport);
      onViewportChange?.(newViewport);
    },
    [onViewportChange]
  );
  return (
    <>
      <MapCanvas
        {...props}
        colorScheme={colorScheme}
        isActive={isFocused}
        onViewportChange={handleViewportChange}
      />
      {viewport && isFocused && (
        <ScaleBar viewport={viewport} bottomInsetPt={props.bottomInsetPt} />
      )}
    </>
  );
}
