// Takes an image of a Google map that is mounted only for that purpose.
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { createStore, useStore } from 'zustand';

import { createProjection, type MapExtent } from '../../../helpers/mercator';
import type { Clock } from '../../Clock';
import type { MapSnapshotter } from '../../MapSnapshotter';
import { startTimeout } from '../../startTimeout';
import { convertToCoordinate, convertToLatLng } from './mapRegions';
import { MAP_STYLES } from './mapStyles';

/** On Android, onMapLoaded never fires while a tile is missing. */
const LOAD_TIMEOUT_MS = 6000;
const JPEG_QUALITY = 0.7;
const MAX_ZOOM_ERROR = 0.005;
const MAX_CENTER_ERROR_PX = 1;

interface SnapshotRequest {
  id: number;
  extent: MapExtent;
  onComplete(jpegBase64: string | null): void;
}

/** Resolves to null if the map limited its camera, as it does for a continent. */
async function captureMap(
  map: MapView,
  extent: MapExtent
): Promise<string | null> {
  const { center, zoom = 0 } = await map.getCamera();
  const { x, y } = createProjection(extent)(convertToCoordinate(center));
  const isAligned =
    Math.abs(zoom - extent.zoom) <= MAX_ZOOM_ERROR &&
    Math.hypot(x - extent.width / 2, y - extent.height / 2) <=
      MAX_CENTER_ERROR_PX;
  return isAligned
    ? map.takeSnapshot({
        format: 'jpg',
        quality: JPEG_QUALITY,
        result: 'base64',
      })
    : null;
}

function SnapshotMap({ extent, onComplete }: SnapshotRequest): ReactElement {
  const mapRef = useRef<MapView>(null);
  const { center, zoom, width, height } = extent;

  function handleMapLoaded(): void {
    if (mapRef.current) {
      captureMap(mapRef.current, extent).then(onComplete, () =>
        onComplete(null)
      );
    }
  }

  return (
    <View aria-hidden style={styles.container}>
      <MapView
        ref={mapRef}
        style={{ width, height }}
        provider={PROVIDER_GOOGLE}
        customMapStyle={MAP_STYLES.light}
        userInterfaceStyle="light"
        initialCamera={{
          center: convertToLatLng(center),
          zoom,
          heading: 0,
          pitch: 0,
        }}
        showsIndoors={false}
        onMapLoaded={handleMapLoaded}
      />
    </View>
  );
}

export function createMapSnapshotter(clock: Clock): MapSnapshotter {
  // Two screens can each be making a report.
  const store = createStore(() => ({ requests: [] as SnapshotRequest[] }));
  let nextRequestId = 0;

  function requestImage(
    extent: MapExtent,
    signal: AbortSignal
  ): Promise<string | null> {
    const id = nextRequestId++;
    return new Promise(resolve => {
      const cancelTimeout = startTimeout(clock, LOAD_TIMEOUT_MS, () =>
        onComplete(null)
      );
      signal.addEventListener('abort', () => onComplete(null));
      function onComplete(jpegBase64: string | null): void {
        cancelTimeout();
        store.setState(({ requests }) => ({
          requests: requests.filter(request => request.id !== id),
        }));
        resolve(jpegBase64);
      }
      store.setState(({ requests }) => ({
        requests: [...requests, { id, extent, onComplete }],
      }));
    });
  }

  return {
    async takeSnapshot(extent, signal) {
      const jpegBase64 = await requestImage(extent, signal);
      const year = new Date(clock.getTimeMs()).getFullYear();
      return jpegBase64
        ? { jpegBase64, attribution: `Map data ©${year} Google` }
        : null;
    },
    HiddenMap() {
      const requests = useStore(store, state => state.requests);
      return requests.map(request => (
        <SnapshotMap key={request.id} {...request} />
      ));
    },
  };
}

const styles = StyleSheet.create({
  container: { position: 'absolute', pointerEvents: 'none' },
});
