// Draws polygons, circles, polylines and markers. Each is memoised, so only an
// overlay whose object changed is rendered again.
import { pairs, sort, sum } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import { getDistanceM } from '../../../helpers/geometry';
import type {
  MapCircle,
  MapOverlays,
  MapPolygon,
  MapPolyline,
} from '../../MapCanvas';
import { convertToLatLng } from './mapRegions';
import { MarkerOverlay } from './MarkerOverlay';

const Z_INDEX = {
  polygon: 0,
  raisedPolygon: 1,
  circle: 2,
  polyline: 3,
  raisedPolyline: 4,
};

const PolygonOverlay = memo(function PolygonOverlay({
  polygon,
}: {
  polygon: MapPolygon;
}) {
  const coordinates = polygon.coordinates.map(convertToLatLng);
  return (
    <>
      <Polygon
        coordinates={coordinates}
        fillColor={polygon.fillColor}
        strokeColor={polygon.strokeColor}
        strokeWidth={polygon.strokeWidth}
        tappable={false}
        zIndex={polygon.isRaised ? Z_INDEX.raisedPolygon : Z_INDEX.polygon}
      />
      {/* Android ignores a polygon's zIndex, so a line raises its outline. */}
      {polygon.isRaised && (
        <Polyline
          coordinates={[...coordinates, coordinates[0]]}
          strokeColor={polygon.strokeColor}
          strokeWidth={polygon.strokeWidth}
          tappable={false}
          zIndex={Z_INDEX.raisedPolygon}
        />
      )}
    </>
  );
});

const CircleOverlay = memo(function CircleOverlay({
  circle,
}: {
  circle: MapCircle;
}) {
  // On Android, only a circle takes its strokeWidth in pixels.
  const strokeScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <Circle
      center={convertToLatLng(circle.center)}
      radius={circle.radiusM}
      fillColor={circle.fillColor}
      strokeColor={circle.strokeColor}
      strokeWidth={circle.strokeWidth * strokeScale}
      zIndex={Z_INDEX.circle}
    />
  );
});

const ANDROID_DASH_LENGTH_PT = 6;
const IOS_MIN_DASH_LENGTH_M = 4;
const IOS_MAX_DASH_COUNT = 12;

/** Android measures a dash in pixels, and Google Maps on iOS in metres. */
function getDashPattern({ coordinates }: MapPolyline): number[] {
  if (Platform.OS === 'android') {
    const lengthPx = ANDROID_DASH_LENGTH_PT * PixelRatio.get();
    return [lengthPx, lengthPx];
  }
  const lengthM = Math.max(
    IOS_MIN_DASH_LENGTH_M,
    sum(pairs(coordinates, getDistanceM)) / (2 * IOS_MAX_DASH_COUNT)
  );
  return [lengthM, lengthM];
}

const PolylineOverlay = memo(function PolylineOverlay({
  polyline,
}: {
  polyline: MapPolyline;
}) {
  return (
    <Polyline
      coordinates={polyline.coordinates.map(convertToLatLng)}
      strokeColor={polyline.color}
      strokeWidth={polyline.width}
      lineDashPattern={polyline.isDashed ? getDashPattern(polyline) : undefined}
      // With round caps, Android draws dots in place of dashes.
      lineCap={polyline.isDashed ? 'butt' : 'round'}
      lineJoin="round"
      tappable={false}
      zIndex={
        polyline.isRaised
          ? Z_INDEX.raisedPolyline + (polyline.zIndex ?? 0)
          : Z_INDEX.polyline
      }
    />
  );
});

export const OverlayLayers = memo(function OverlayLayers({
  polygons = [],
  circles,
  polylines,
  markers,
}: MapOverlays): ReactElement {
  // React Native reorders views by removing and inserting them. A polygon then
  // loses its path on iOS, and returns to its initial colour on Android.
  const sortedPolygons = sort(polygons, polygon => polygon.id);
  return (
    <>
      {sortedPolygons.map(polygon => (
        <PolygonOverlay key={polygon.id} polygon={polygon} />
      ))}
      {circles?.map(circle => (
        <CircleOverlay key={circle.id} circle={circle} />
      ))}
      {/* Neither platform removes a dash pattern from an existing line. */}
      {polylines?.map(polyline => (
        <PolylineOverlay
          key={`${polyline.id}/${polyline.isDashed}`}
          polyline={polyline}
        />
      ))}
      {/* A marker is a bitmap of its view, so a new look needs a new marker. */}
      {markers?.map(marker => (
        <MarkerOverlay
          key={`${marker.id}/${marker.color}/${marker.label}`}
          marker={marker}
        />
      ))}
    </>
  );
});
