// Draws a survey's path small enough for a list row.
import { normalizeLongitude, type Coordinate } from '@wavetrail/shared';
import { extent, groups, sort } from 'd3-array';

import {
  THUMBNAIL_SIZE,
  type ThumbnailLayer,
} from '../../models/surveyPreview';
import type { PathSection } from '../analysis/pathSections';

type Vertex = [x: number, y: number];

/** A shorter step is hidden by the line's own width. */
const MIN_STEP = 3;
const MARGIN = 14;
/** About 55 m, so that the jitter of a phone at rest does not look like a route. */
const MIN_SPAN_DEGREES = 0.0005;

/** Returns a function that centres `coordinates` in the thumbnail, north up. */
function createProjection(
  coordinates: Coordinate[]
): (coordinate: Coordinate) => Vertex {
  const [origin] = coordinates;
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  const getEast = ({ lon }: Coordinate): number =>
    normalizeLongitude(lon - origin.lon) * lonScale;
  const [west = 0, east = 0] = extent(coordinates, getEast);
  const [south = 0, north = 0] = extent(coordinates, ({ lat }) => lat);
  const scale =
    (THUMBNAIL_SIZE - 2 * MARGIN) /
    Math.max(east - west, north - south, MIN_SPAN_DEGREES);
  return coordinate => [
    Math.round(
      THUMBNAIL_SIZE / 2 + (getEast(coordinate) - (west + east) / 2) * scale
    ),
    Math.round(
      THUMBNAIL_SIZE / 2 - (coordinate.lat - (south + north) / 2) * scale
    ),
  ];
}

function drawLine(vertices: Vertex[]): string {
  const keptVertices = [vertices[0]];
  for (const [x, y] of vertices.slice(1, -1)) {
    const [lastX, lastY] = keptVertices[keptVertices.length - 1];
    if (Math.hypot(x - lastX, y - lastY) >= MIN_STEP) {
      keptVertices.push([x, y]);
    }
  }
  return `M${[...keptVertices, vertices[vertices.length - 1]].join(' ')}`;
}

/** Returns the layers from bottom to top, in the order that the map has. */
export function drawThumbnail(sections: PathSection[]): ThumbnailLayer[] {
  const runs = sort(sections.flat(), run => run.priority);
  if (runs.length === 0) {
    return [];
  }
  const projectCoordinate = createProjection(
    runs.flatMap(run => run.coordinates)
  );
  return groups(runs, run => run.valueClass.color).map(([color, colorRuns]) => {
    const lines = colorRuns.map(run =>
      drawLine(run.coordinates.map(projectCoordinate))
    );
    return { color, path: [...new Set(lines)].join('') };
  });
}
