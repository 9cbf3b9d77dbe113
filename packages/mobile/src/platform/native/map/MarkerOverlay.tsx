// A round marker with a white rim and an optional label.
import { memo, useEffect, useState } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../../MapCanvas';
import { convertToLatLng } from './mapRegions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Tracking redraws the bitmap on every frame, so it ends once it is drawn. */
const VIEW_TRACKING_DURATION_MS = 500;

export const MarkerOverlay = memo(function MarkerOverlay({
  marker,
}: {
  marker: MapMarker;
}) {
  const [isTrackingView, setIsTrackingView] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsTrackingView(false),
      VIEW_TRACKING_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, []);

  const hasLabel = Boolean(marker.label);
  return (
    <Marker
      coordinate={convertToLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      tappable={false}
      // On iOS, Google Maps can lose an untracked marker during a pan.
      tracksViewChanges={isTrackingView || Platform.OS === 'ios'}
    >
      <View
        // View flattening would make the label a second child of the marker.
        collapsable={false}
        style={[
          styles.marker,
          hasLabel && styles.labelledMarker,
          { backgroundColor: marker.color },
        ]}
      >
        {hasLabel && (
          <Text allowFontScaling={false} style={styles.label}>
            {marker.label}
          </Text>
        )}
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 3,
    borderColor: 'white',
  },
  labelledMarker: { width: 30, height: 30, borderWidth: 2 },
  label: { color: 'white', fontSize: 11, fontWeight: '700' },
});
