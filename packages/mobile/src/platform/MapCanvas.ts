// The map view. Its props are plain data, and an overlay whose object is
// unchanged between renders is not redrawn.
import type { BoundingBox, Coordinate } from '@wavetrail/shared';

interface ShapeStyle {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapPolygon extends ShapeStyle {
  id: string;
  coordinates: Coordinate[];
  /** Draws it above the other polygons. */
  isRaised?: boolean;
}

export interface MapCircle extends ShapeStyle {
  id: string;
  center: Coordinate;
  radiusM: number;
}

/** Polylines are drawn above polygons and circles. */
export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
  /** Draws it above the other polylines. */
  isRaised?: boolean;
  /** Orders the raised polylines, which must be listed by it. The highest is on top. */
  zIndex?: number;
}

/** A round marker with a white rim, centred on its coordinate. */
export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  color: string;
  /** Up to three characters, drawn in white inside the marker. */
  label?: string;
}

/** `center` keeps the zoom. `bounds` fits the box inside the visible area. */
export type MapCamera = { center: Coordinate } | { bounds: BoundingBox };

export interface MapViewport {
  /** The area above `bottomInsetPt`, normalised. */
  bounds: BoundingBox;
  widthPt: number;
}

export interface MapOverlays {
  polygons?: MapPolygon[];
  circles?: MapCircle[];
  polylines?: MapPolyline[];
  markers?: MapMarker[];
}

/** The canvas fills its parent. */
export interface MapCanvasProps extends MapOverlays {
  /** The map moves each time this prop is a new object. */
  camera: MapCamera;
  colorScheme: 'light' | 'dark';
  /** False while another screen covers the map. The map keeps its position. */
  isActive: boolean;
  /** The height at the bottom that a sheet covers. */
  bottomInsetPt: number;
  /** Called when the map is ready and each time that it stops moving. */
  onViewportChange?(viewport: MapViewport): void;
  onUserPan?(): void;
  onPress?(coordinate: Coordinate): void;
}
