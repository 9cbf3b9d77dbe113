// One mounted Google map: its options, overlays and events.
import type { BoundingBox } from '@wavetrail/shared';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import type { MapCanvasProps } from '../../MapCanvas';
import {
  convertCornersToBounds,
  convertRegionToBounds,
  convertToCoordinate,
} from './mapRegions';
import { MAP_STYLES } from './mapStyles';
import { OverlayLayers } from './OverlayLayers';
import { useMapCamera, type MapPosition } from './useMapCamera';

interface GoogleMapProps extends Omit<MapCanvasProps, 'isActive'> {
  widthPt: number;
  isLaidOut: boolean;
  positionRef: RefObject<MapPosition>;
}

export function GoogleMap({
  camera,
  colorScheme,
  bottomInsetPt,
  widthPt,
  isLaidOut,
  positionRef,
  onViewportChange,
  onUserPan,
  onPress,
  ...overlays
}: GoogleMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { initialRegion, isPositioned, completeMovement } = useMapCamera({
    mapRef,
    positionRef,
    camera,
    bottomInsetPt,
    isReady: isMapReady && isLaidOut,
  });

  function reportViewport(bounds: BoundingBox): void {
    if (isPositioned) {
      positionRef.current.visibleBounds = bounds;
      onViewportChange?.({ bounds, widthPt });
    }
  }

  // No region event is guaranteed for the first position or for a new inset.
  const handleBoundaries = useEffectEvent(reportViewport);
  useEffect(() => {
    if (isPositioned) {
      mapRef.current?.getMapBoundaries().then(
        corners => handleBoundaries(convertCornersToBounds(corners)),
        // It rejects if the map is unmounted before the call arrives.
        () => undefined
      );
    }
  }, [isPositioned, bottomInsetPt, widthPt]);

  function handlePress(event: { nativeEvent: { coordinate: LatLng } }): void {
    onPress?.(convertToCoordinate(event.nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={MAP_STYLES[colorScheme]}
      userInterfaceStyle={colorScheme}
      initialRegion={initialRegion}
      mapPadding={{ top: 0, right: 0, bottom: bottomInsetPt, left: 0 }}
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsMapReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) {
          completeMovement();
          onUserPan?.();
        }
      }}
      onRegionChangeComplete={region => {
        completeMovement();
        reportViewport(convertRegionToBounds(region));
      }}
      onPress={handlePress}
      // On Android a marker takes the tap from the map under it.
      onMarkerPress={handlePress}
    >
      <OverlayLayers {...overlays} />
    </MapView>
  );
}
