// Fitting, zooming and panning a plan.
import {
  fitCamera,
  getCameraLimits,
  panCamera,
  toPlanPosition,
  toViewPoint,
  zoomCamera,
} from '../planCamera';

const PLAN = { xM: 0, yM: 0, widthM: 40, heightM: 20 };
const FRAME = { x: 0, y: 100, width: 400, height: 400 };
const CAMERA = fitCamera(PLAN, FRAME);
const LIMITS = getCameraLimits(PLAN, FRAME);

test('a fitted plan is centred in its frame', () => {
  expect(CAMERA).toEqual({ x: 0, y: 200, ptPerM: 10 });
});

test.each([0.6, 1, 3, 12])(
  'a tap on a feature gives its position at a zoom of %d',
  factor => {
    const zoomed = zoomCamera(CAMERA, factor, { x: 150, y: 280 }, LIMITS);
    const camera = panCamera(zoomed, { x: 20, y: -10 }, LIMITS);

    const position = toPlanPosition(camera, { x: 170, y: 270 });

    expect(position).toEqual({
      xM: expect.closeTo(15),
      yM: expect.closeTo(8),
    });
  }
);

test('zooming stops at its limits', () => {
  const focalPoint = { x: 200, y: 300 };

  expect(zoomCamera(CAMERA, 0.01, focalPoint, LIMITS).ptPerM).toBe(5);
  expect(zoomCamera(CAMERA, 100, focalPoint, LIMITS).ptPerM).toBe(150);
});

test('the plan cannot be dragged out of view', () => {
  const camera = panCamera(CAMERA, { x: -5000, y: -5000 }, LIMITS);

  expect(toViewPoint(camera, { xM: 40, yM: 20 })).toEqual({ x: 200, y: 300 });
});

describe('the smallest plan stays at a scale that Android can draw', () => {
  const plan = { xM: 0, yM: 0, widthM: 0.5, heightM: 0.5 };

  test('when it is fitted', () => {
    expect(fitCamera(plan, FRAME).ptPerM).toBe(300);
  });

  test('when it is zoomed in', () => {
    expect(getCameraLimits(plan, FRAME).maxPtPerM).toBe(300);
  });
});
