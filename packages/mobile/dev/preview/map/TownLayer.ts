// A Leaflet layer that draws the simulated town on canvas tiles.
import { GridLayer, CRS, latLng, type Coords } from 'leaflet';

import {
  AREA_LABELS,
  BUILDINGS,
  MAIN_ROADS,
  PARKS,
  RIVER,
  SIDE_STREETS,
} from '../../simulation/town/layout';
import { toCoordinate, type Point } from '../../simulation/town/plane';

export const MAP_PALETTES = {
  light: {
    ground: '#ECEDEF',
    building: '#DFE0E4',
    park: '#DAE4D9',
    water: '#C2D1DD',
    street: '#FFFFFF',
    mainRoad: '#FFFFFF',
    roadCasing: '#D0D2D8',
    label: '#3A3A3E',
  },
  dark: {
    ground: '#222326',
    building: '#2A2C30',
    park: '#222C27',
    water: '#18232F',
    street: '#37393E',
    mainRoad: '#4A4D54',
    roadCasing: '#1A1B1D',
    label: '#DCDCE0',
  },
};

type Palette = typeof MAP_PALETTES.light;

export const MAX_ZOOM = 20;
const MIN_LABEL_ZOOM = 14;
/** The roads and the river fade out between these distances from the centre. */
const FADE_START_M = 1300;
export const FADE_END_M = 1650;

/** The path is in metres, with y pointing south as on a canvas. */
function createPath(lines: Point[][]): Path2D {
  const path = new Path2D();
  for (const [start, ...points] of lines) {
    path.moveTo(start.x, -start.y);
    points.forEach(({ x, y }) => path.lineTo(x, -y));
  }
  return path;
}

const PATHS = {
  parks: createPath(PARKS),
  buildings: createPath(BUILDINGS),
  river: createPath([RIVER]),
  sideStreets: createPath(SIDE_STREETS),
  mainRoads: createPath(MAIN_ROADS),
};

export function drawTown(
  context: CanvasRenderingContext2D,
  palette: Palette
): void {
  const fillPath = (path: Path2D, color: string): void => {
    context.fillStyle = color;
    context.fill(path);
  };
  const strokePath = (path: Path2D, color: string, widthM: number): void => {
    context.strokeStyle = color;
    context.lineWidth = widthM;
    context.stroke(path);
  };
  context.lineCap = 'round';
  context.lineJoin = 'round';
  fillPath(PATHS.parks, palette.park);
  fillPath(PATHS.buildings, palette.building);
  strokePath(PATHS.river, palette.water, 55);
  strokePath(PATHS.sideStreets, palette.street, 9);
  // The verge hides the buildings that a diagonal road crosses.
  strokePath(PATHS.mainRoads, palette.ground, 32);
  strokePath(PATHS.mainRoads, palette.roadCasing, 22);
  strokePath(PATHS.mainRoads, palette.mainRoad, 17);
}

function fadeOutskirts(context: CanvasRenderingContext2D): void {
  const mask = context.createRadialGradient(
    0,
    0,
    FADE_START_M,
    0,
    0,
    FADE_END_M
  );
  mask.addColorStop(0, 'transparent');
  mask.addColorStop(1, 'black');
  context.globalCompositeOperation = 'destination-out';
  context.fillStyle = mask;
  context.fillRect(
    -2 * FADE_END_M,
    -2 * FADE_END_M,
    4 * FADE_END_M,
    4 * FADE_END_M
  );
}

export function drawLabels(
  context: CanvasRenderingContext2D,
  palette: Palette,
  pixelsPerMeter: number
): void {
  context.font = `500 11px ${getComputedStyle(document.body).fontFamily}`;
  context.textAlign = 'center';
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = palette.ground;
  context.fillStyle = palette.label;
  for (const { name, point } of AREA_LABELS) {
    const [x, y] = [point.x * pixelsPerMeter, -point.y * pixelsPerMeter];
    context.strokeText(name, x, y);
    context.fillText(name, x, y);
  }
}

function projectPoint(point: Point, zoom: number): Point {
  const { lat, lon } = toCoordinate(point);
  return CRS.EPSG3857.latLngToPoint(latLng(lat, lon), zoom);
}

export class TownLayer extends GridLayer {
  constructor(
    private readonly palette: Palette,
    private readonly content: 'ground' | 'labels'
  ) {
    // Like Google Maps, it draws labels above every overlay but the markers.
    super({
      maxZoom: MAX_ZOOM,
      pane: content === 'labels' ? 'shadowPane' : 'tilePane',
    });
  }

  protected override createTile({ x, y, z: zoom }: Coords): HTMLElement {
    const sizePx = this.getTileSize().x;
    const tile = document.createElement('canvas');
    tile.width = tile.height = sizePx * devicePixelRatio;
    const origin = projectPoint({ x: 0, y: 0 }, zoom);
    const pixelsPerMeter = projectPoint({ x: 1, y: 0 }, zoom).x - origin.x;

    const context = tile.getContext('2d')!;
    context.scale(devicePixelRatio, devicePixelRatio);
    context.translate(origin.x - x * sizePx, origin.y - y * sizePx);
    if (this.content === 'ground') {
      context.scale(pixelsPerMeter, pixelsPerMeter);
      drawTown(context, this.palette);
      fadeOutskirts(context);
    } else if (zoom >= MIN_LABEL_ZOOM) {
      drawLabels(context, this.palette, pixelsPerMeter);
    }
    return tile;
  }
}
