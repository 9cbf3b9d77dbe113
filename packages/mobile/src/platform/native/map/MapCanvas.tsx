// The phone's MapCanvas. It mounts the map only while it is active, because
// Android restores outdated overlays when a map view is attached again.
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCanvasProps } from '../../MapCanvas';
import { GoogleMap } from './GoogleMap';
import type { MapPosition } from './useMapCamera';

/** Google Maps on Android throws when it fits bounds into no height. */
const MIN_VISIBLE_HEIGHT_PT = 80;

export function MapCanvas({
  isActive,
  bottomInsetPt,
  ...mapProps
}: MapCanvasProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const positionRef = useRef<MapPosition>({});
  const maxInsetPt = Math.max(0, size.height - MIN_VISIBLE_HEIGHT_PT);
  return (
    <View
      testID="map-canvas"
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {isActive && (
        <GoogleMap
          // Android reads userInterfaceStyle only when it creates the map.
          key={mapProps.colorScheme}
          {...mapProps}
          bottomInsetPt={Math.min(bottomInsetPt, maxInsetPt)}
          widthPt={size.width}
          isLaidOut={size.width > 0 && size.height > 0}
          positionRef={positionRef}
        />
      )}
    </View>
  );
}
