// Draws a floor plan with its heatmap and rooms.
import type { PixelSize } from '../../../helpers/mercator';
import {
  getPlanRectangle,
  type FloorPlan,
  type Room,
} from '../../../models/floorPlan';
import type { PlanHeatmap } from '../../floorPlan/classBands';
import {
  fitCamera,
  toViewRectangle,
  type PlanCamera,
} from '../../floorPlan/planCamera';
import { svg, type Content, type Markup } from '../document/markup';
import { PRINT_COLORS } from '../document/stylesheet';
import { drawJpeg, MAX_DRAWING_SIZE, type Drawing } from './drawing';
import { getTextWidthPx } from './labels';

/** The plan's own lines show through. PDF viewers differ in their blend modes. */
export const BAND_OPACITY = 0.55;
const MARGIN_PX = 22;

export interface PlanLayout extends PixelSize {
  floorPlan: FloorPlan;
  camera: PlanCamera;
  imageBase64: string | null;
}

/** The height follows the plan's aspect ratio, up to MAX_DRAWING_SIZE. */
export function createPlanLayout(
  floorPlan: FloorPlan,
  imageBase64: string | null
): PlanLayout {
  const { width } = MAX_DRAWING_SIZE;
  const frameWidth = width - 2 * MARGIN_PX;
  const frameHeight = Math.min(
    Math.ceil((frameWidth * floorPlan.heightM) / floorPlan.widthM),
    MAX_DRAWING_SIZE.height - 2 * MARGIN_PX
  );
  const camera = fitCamera(getPlanRectangle(floorPlan), {
    x: MARGIN_PX,
    y: MARGIN_PX,
    width: frameWidth,
    height: frameHeight,
  });
  return {
    floorPlan,
    imageBase64,
    camera,
    width,
    height: frameHeight + 2 * MARGIN_PX,
  };
}

/** Bands are stroked for monochrome prints. `clipId` must be unique. */
export function drawHeatmap(
  { outlinePath, bands }: PlanHeatmap,
  { x, y, ptPerM }: PlanCamera,
  clipId: string
): Markup {
  const paths = bands.map(
    ({ valueClass, path }) =>
      svg`<path d="${path}" fill="${valueClass.color}"/>`
  );
  return svg`<g transform="translate(${x} ${y}) scale(${String(ptPerM)})">
    <clipPath id="${clipId}"><path d="${outlinePath}" clip-rule="evenodd"/></clipPath>
    <g clip-path="url(#${clipId})" fill-rule="evenodd" fill-opacity="${BAND_OPACITY}"
      stroke="${PRINT_COLORS.secondaryText}" stroke-width="${String(0.5 / ptPerM)}">${paths}</g>
  </g>`;
}

function drawRoom(room: Room, camera: PlanCamera): Content {
  const { x, y, width, height } = toViewRectangle(camera, room);
  return [
    svg`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none"
      stroke="${PRINT_COLORS.text}" stroke-width="1.5"/>`,
    getTextWidthPx(room.name) < width &&
      svg`<text class="halo" x="${x + 4}" y="${y + 12}" font-weight="700">${room.name}</text>`,
  ];
}

/** `shading` lies under the rooms, and `overlays` above them. */
export function createPlanDrawing(
  { floorPlan, camera, imageBase64, width, height }: PlanLayout,
  shading: Content,
  overlays: Content
): Drawing {
  const planFrame = toViewRectangle(camera, getPlanRectangle(floorPlan));
  return {
    width,
    height,
    content: [
      imageBase64
        ? drawJpeg(imageBase64, planFrame)
        : svg`<rect x="${planFrame.x}" y="${planFrame.y}" width="${planFrame.width}" height="${planFrame.height}"
            fill="none" stroke="${PRINT_COLORS.secondaryText}"/>`,
      shading,
      floorPlan.rooms.map(room => drawRoom(room, camera)),
      overlays,
    ],
    pixelsPerMeter: camera.ptPerM,
    remark: floorPlan.name,
  };
}
