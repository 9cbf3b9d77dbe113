// The preview's MapSnapshotter. It has an image only of the simulated town.
import { getDistanceM } from '../../../src/helpers/geometry';
import {
  createProjection,
  getPixelsPerMeter,
} from '../../../src/helpers/mercator';
import type { MapSnapshotter } from '../../../src/platform/MapSnapshotter';
import { TOWN_CENTER } from '../../simulation/town/plane';
import { drawLabels, drawTown, FADE_END_M, MAP_PALETTES } from './TownLayer';

const PIXEL_RATIO = 2;

export const townSnapshotter: MapSnapshotter = {
  async takeSnapshot(extent) {
    if (getDistanceM(extent.center, TOWN_CENTER) > FADE_END_M) {
      return null;
    }
    const palette = MAP_PALETTES.light;
    const canvas = document.createElement('canvas');
    canvas.width = extent.width * PIXEL_RATIO;
    canvas.height = extent.height * PIXEL_RATIO;
    const origin = createProjection(extent)(TOWN_CENTER);
    const pixelsPerMeter = getPixelsPerMeter(extent);

    const context = canvas.getContext('2d')!;
    context.fillStyle = palette.ground;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.translate(origin.x, origin.y);
    context.save();
    context.scale(pixelsPerMeter, pixelsPerMeter);
    drawTown(context, palette);
    context.restore();
    drawLabels(context, palette, pixelsPerMeter);
    const [, jpegBase64] = canvas.toDataURL('image/jpeg', 0.8).split(',');
    return { jpegBase64, attribution: 'Simulated town' };
  },
  HiddenMap: () => null,
};
