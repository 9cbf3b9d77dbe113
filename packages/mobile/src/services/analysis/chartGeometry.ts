// Lays out a time series as SVG paths, with its axes.
import type { Metric } from '@wavetrail/shared';
import { extent, range } from 'd3-array';
import {
  scaleLinear,
  scaleSymlog,
  type ScaleContinuousNumeric,
} from 'd3-scale';
import { area, line } from 'd3-shape';

import { isUsable } from '../../models/reading';
import { hasUsableValue, type ChartPoint } from '../../models/series';
import { getValueScale } from '../../signals/signalDefinitions';
import { isIlluminance } from '../../signals/unitFormatter';

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

type Scale = ScaleContinuousNumeric<number, number>;
type Vertex = [x: number, y: number];

export interface ChartGeometry {
  getX: Scale;
  getY: Scale;
  valueTicks: number[];
  /** Each path is empty if the series has no point of its kind. */
  linePath: string;
  areaPath: string;
  unusablePath: string;
  noSignalPath: string;
  handoverPath: string;
}

/** Keeps a steady signal from filling the chart with its noise. */
const VALUE_MARGIN_DB = 2;
const MAX_LOG_TICK_COUNT = 3;

/** The scale is logarithmic above 1 lx and linear below, so it can show 0. */
function createLightAxis(minLux: number, maxLux: number): [Scale, number[]] {
  const maxExponent = Math.floor(Math.log10(Math.max(maxLux, 1))) + 1;
  const minExponent = minLux < 1 ? -1 : Math.floor(Math.log10(minLux));
  const stride = Math.ceil((maxExponent - minExponent) / MAX_LOG_TICK_COUNT);
  const ticks = range(minExponent, maxExponent + 1, stride).map(exponent =>
    exponent < 0 ? 0 : 10 ** exponent
  );
  return [
    scaleSymlog()
      .constant(0.15)
      .domain([ticks[0], 10 ** maxExponent]),
    ticks,
  ];
}

function createValueAxis(
  points: ChartPoint[],
  metric: Metric
): [Scale, number[]] {
  const { breaks } = getValueScale(metric);
  const [min = breaks[0], max = breaks[breaks.length - 1]] = extent(
    points,
    point => point.value
  );
  if (isIlluminance(metric)) {
    return createLightAxis(min, max);
  }
  const scale = scaleLinear()
    .domain([min - VALUE_MARGIN_DB, max + VALUE_MARGIN_DB])
    .nice(8);
  return [scale, scale.ticks(3)];
}

/** A line skips stale points, and ends at a gap or any other unusable point. */
function splitIntoLines(
  points: ChartPoint[],
  getX: Scale,
  getY: Scale
): Vertex[][] {
  const lines: Vertex[][] = [[]];
  for (const point of points) {
    if (
      point.isAfterGap ||
      (!hasUsableValue(point) && point.readingStatus !== 'stale')
    ) {
      lines.push([]);
    }
    if (hasUsableValue(point)) {
      lines[lines.length - 1].push([getX(point.t), getY(point.value)]);
    }
  }
  return lines.filter(vertices => vertices.length > 0);
}

export function buildChartGeometry(
  points: ChartPoint[],
  metric: Metric,
  timeDomain: [number, number],
  { left, right, top, bottom }: PlotArea
): ChartGeometry {
  const getX = scaleLinear(timeDomain, [left, right]).clamp(true);
  const [valueScale, valueTicks] = createValueAxis(points, metric);
  const getY = valueScale.range([bottom, top]);
  const lines = splitIntoLines(points, getX, getY);

  function drawMarks(
    drawMark: (point: ChartPoint, x: number) => string | false
  ): string {
    return points.map(point => drawMark(point, getX(point.t)) || '').join('');
  }

  return {
    getX,
    getY,
    valueTicks,
    linePath: lines.map(vertices => line()(vertices)).join(''),
    areaPath: lines.map(vertices => area().y0(bottom)(vertices)).join(''),
    unusablePath: drawMarks(
      (point, x) =>
        point.value !== null &&
        !isUsable(point) &&
        `M${x},${getY(point.value)}h0.1`
    ),
    noSignalPath: drawMarks(
      (point, x) => point.hasNoSignal && `M${x},${bottom}v-6`
    ),
    handoverPath: drawMarks(
      (point, x) => point.isHandover && `M${x - 3},${top - 7}h6l-3,5z`
    ),
  };
}
