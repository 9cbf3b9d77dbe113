// Draws the base map, or a grid of coordinates if there is no image of it.
import { normalizeLongitude } from '@wavetrail/shared';
import { ticks } from 'd3-array';

import { joinDetails } from '../../../helpers/formatNumber';
import {
  createProjection,
  getExtentEdges,
  getPixelsPerMeter,
  type MapExtent,
} from '../../../helpers/mercator';
import type { MapSnapshot } from '../../../platform/MapSnapshotter';
import { svg, type Content, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import { drawJpeg, type Drawing } from './drawing';

const GRID_LINE_COUNT = 4;
/** A grid line nearer to an edge than this has no room for its label. */
const MIN_EDGE_DISTANCE_PX = 30;

export interface BaseMap {
  extent: MapExtent;
  snapshot: MapSnapshot | null;
}

function formatDegrees(
  degrees: number,
  positive: string,
  negative: string
): string {
  return `${Number(Math.abs(degrees).toFixed(5))}° ${degrees < 0 ? negative : positive}`;
}

function isClearOfEdges(offsetPx: number, sizePx: number): boolean {
  return Math.min(offsetPx, sizePx - offsetPx) >= MIN_EDGE_DISTANCE_PX;
}

function drawGraticule(extent: MapExtent): Markup {
  const { center, width, height } = extent;
  const { west, south, east, north } = getExtentEdges(extent);
  const project = createProjection(extent);
  const lineStyle = svg`stroke="${PRINT_COLORS.rule}" stroke-width="0.6"`;
  const meridians = ticks(west, east, GRID_LINE_COUNT).map(lon => {
    const { x } = project({ ...center, lon });
    return (
      isClearOfEdges(x, width) &&
      svg`<path d="M${x} 0V${height - 18}" ${lineStyle}/>
      <text x="${x}" y="${height - 6}" text-anchor="middle">${formatDegrees(normalizeLongitude(lon), 'E', 'W')}</text>`
    );
  });
  const parallels = ticks(south, north, GRID_LINE_COUNT).map(lat => {
    const { y } = project({ ...center, lat });
    return (
      isClearOfEdges(y, height) &&
      svg`<path d="M0 ${y}H${width}" ${lineStyle}/>
      <text x="5" y="${y - 4}">${formatDegrees(lat, 'N', 'S')}</text>`
    );
  });
  return svg`<g fill="${PRINT_COLORS.secondaryText}">${meridians}${parallels}</g>`;
}

export function createMapDrawing(
  { extent, snapshot }: BaseMap,
  overlays: Content
): Drawing {
  const { width, height } = extent;
  const background = snapshot
    ? drawJpeg(snapshot.jpegBase64, { x: 0, y: 0, width, height })
    : drawGraticule(extent);
  return {
    width,
    height,
    content: [background, overlays],
    pixelsPerMeter: getPixelsPerMeter(extent),
    remark: joinDetails('North is up', snapshot?.attribution),
  };
}
