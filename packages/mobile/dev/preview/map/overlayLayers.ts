// Converts MapCanvas overlays to Leaflet layers, and keeps them up to date.
import type { Coordinate } from '@wavetrail/shared';
import * as Leaflet from 'leaflet';
import { useEffect, useRef } from 'react';

import type {
  MapCircle,
  MapMarker,
  MapPolygon,
  MapPolyline,
} from '../../../src/platform/MapCanvas';

type OverlayLayer = Leaflet.Path | Leaflet.Marker;

/** From bottom to top, between Leaflet's overlay pane and its marker pane. */
const PANE_NAMES = [
  'polygons',
  'raisedPolygons',
  'circles',
  'polylines',
  'raisedPolylines',
];
const FIRST_PANE_Z_INDEX = 410;

export function createOverlayPanes(map: Leaflet.Map): void {
  PANE_NAMES.forEach((name, index) => {
    map.createPane(name).style.zIndex = String(FIRST_PANE_Z_INDEX + index);
  });
}

export function toLatLng({ lat, lon }: Coordinate): Leaflet.LatLng {
  return Leaflet.latLng(lat, lon);
}

function getShapeOptions(shape: MapPolygon | MapCircle): Leaflet.PathOptions {
  return {
    fillColor: shape.fillColor,
    fillOpacity: 1,
    color: shape.strokeColor,
    weight: shape.strokeWidth,
    interactive: false,
  };
}

export function createPolygonLayer(polygon: MapPolygon): OverlayLayer {
  return Leaflet.polygon(polygon.coordinates.map(toLatLng), {
    ...getShapeOptions(polygon),
    className: 'map-polygon',
    pane: polygon.isRaised ? 'raisedPolygons' : 'polygons',
  });
}

export function createCircleLayer(circle: MapCircle): OverlayLayer {
  return Leaflet.circle(toLatLng(circle.center), {
    ...getShapeOptions(circle),
    radius: circle.radiusM,
    className: 'map-circle',
    pane: 'circles',
  });
}

export function createPolylineLayer(polyline: MapPolyline): OverlayLayer {
  return Leaflet.polyline(polyline.coordinates.map(toLatLng), {
    color: polyline.color,
    weight: polyline.width,
    ...(polyline.isDashed && { dashArray: [6, 5], lineCap: 'butt' }),
    interactive: false,
    className: 'map-polyline',
    pane: polyline.isRaised ? 'raisedPolylines' : 'polylines',
  });
}

export function createMarkerLayer(marker: MapMarker): OverlayLayer {
  const content = document.createElement('span');
  content.textContent = marker.label ?? '';
  content.style.background = marker.color;
  const sizePx = marker.label ? 30 : 20;
  return Leaflet.marker(toLatLng(marker.coordinate), {
    icon: Leaflet.divIcon({
      html: content,
      className: 'map-marker',
      iconSize: [sizePx, sizePx],
    }),
    interactive: false,
    keyboard: false,
  });
}

/** Redraws only the overlays whose object has changed since the last render. */
export function useOverlayLayers<Overlay extends { id: string }>(
  map: Leaflet.Map | null,
  overlays: Overlay[] | undefined,
  createLayer: (overlay: Overlay) => OverlayLayer
): void {
  const drawnRef = useRef(
    new Map<string, { overlay: Overlay; layer: OverlayLayer }>()
  );

  useEffect(() => {
    if (!map) {
      return;
    }
    const drawn = drawnRef.current;
    const overlaysById = new Map(
      overlays?.map(overlay => [overlay.id, overlay])
    );
    for (const [id, { overlay, layer }] of drawn) {
      if (overlaysById.get(id) !== overlay || !map.hasLayer(layer)) {
        layer.remove();
        drawn.delete(id);
      }
    }
    for (const [id, overlay] of overlaysById) {
      if (!drawn.has(id)) {
        const layer = createLayer(overlay).addTo(map);
        layer.getElement()?.setAttribute('data-id', id);
        drawn.set(id, { overlay, layer });
      }
    }
  }, [map, overlays, createLayer]);
}
