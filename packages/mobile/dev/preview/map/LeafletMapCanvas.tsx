// The preview's MapCanvas: Leaflet over the simulated town, with no network.
import 'leaflet/dist/leaflet.css';
import './map.css';

import * as Leaflet from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type {
  MapCamera,
  MapCanvasProps,
} from '../../../src/platform/MapCanvas';
import { TOWN_CENTER } from '../../simulation/town/plane';
import { getViewport, moveCamera } from './camera';
import {
  createCircleLayer,
  createMarkerLayer,
  createOverlayPanes,
  createPolygonLayer,
  createPolylineLayer,
  toLatLng,
  useOverlayLayers,
} from './overlayLayers';
import { MAP_PALETTES, MAX_ZOOM, TownLayer } from './TownLayer';

const MAP_OPTIONS: Leaflet.MapOptions = {
  center: toLatLng(TOWN_CENTER),
  zoom: 15,
  maxZoom: MAX_ZOOM,
  zoomSnap: 0,
  zoomControl: false,
  attributionControl: false,
  fadeAnimation: false,
  trackResize: false,
};

export function LeafletMapCanvas(props: MapCanvasProps): ReactNode {
  const { camera, colorScheme, isActive, bottomInsetPt } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const appliedCameraRef = useRef<MapCamera>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const palette = MAP_PALETTES[colorScheme];

  const reportViewport = useEffectEvent(() => {
    if (map && appliedCameraRef.current) {
      props.onViewportChange?.(getViewport(map, bottomInsetPt));
    }
  });
  const reportPan = useEffectEvent(() => props.onUserPan?.());
  const reportPress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) =>
    props.onPress?.({ lat, lon: lng })
  );

  // A covered screen has no size in the browser, so its camera move waits.
  const updateView = useEffectEvent(() => {
    if (!map || map.getContainer().clientHeight === 0) {
      return;
    }
    map.invalidateSize();
    if (appliedCameraRef.current === camera) {
      reportViewport();
    } else {
      appliedCameraRef.current = camera;
      moveCamera(map, camera, bottomInsetPt);
    }
  });

  useEffect(() => {
    const createdMap = Leaflet.map(containerRef.current!, MAP_OPTIONS)
      .on('moveend', () => reportViewport())
      .on('dragstart', () => reportPan())
      .on('click', event => reportPress(event.latlng.wrap()));
    createOverlayPanes(createdMap);
    const resizeObserver = new ResizeObserver(() => updateView());
    resizeObserver.observe(createdMap.getContainer());
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, []);

  useEffect(() => updateView(), [map, camera, bottomInsetPt]);

  useEffect(() => {
    const layer =
      map &&
      Leaflet.layerGroup([
        new TownLayer(palette, 'ground'),
        new TownLayer(palette, 'labels'),
      ]).addTo(map);
    return () => void layer?.remove();
  }, [map, palette]);

  useOverlayLayers(map, props.polygons, createPolygonLayer);
  useOverlayLayers(map, props.circles, createCircleLayer);
  useOverlayLayers(map, props.polylines, createPolylineLayer);
  useOverlayLayers(map, props.markers, createMarkerLayer);

  return (
    <div
      ref={containerRef}
      className="map-canvas"
      data-active={isActive}
      style={{ background: palette.ground }}
    />
  );
}
