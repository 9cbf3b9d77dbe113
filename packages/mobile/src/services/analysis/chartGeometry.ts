// Lays out a time series as SVG paths, with its axes.
import type { Metric } from '@wavetrail/shared';
import { bisectRight, extent, range } from 'd3-array';
import {
  scaleLinear,
  scaleSymlog,
  type ScaleContinuousNumeric,
} from 'd3-scale';
import { area, line } from 'd3-shape';

import { isUsable } from '../../models/reading';
import { hasUsableValue, type ChartPoint } from '../../models/series';
import type { TimeRange } from '../../models/timeRange';
import {
  getDefinitionOfMetric,
  getValueScale,
} from '../../signals/signalDefinitions';
import { isIlluminance } from '../../signals/unitFormatter';
import { createTimeScale } from './timeAxis';

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartOptions {
  /** The periods without readings that the time axis shortens. */
  idlePeriods?: TimeRange[];
  /** Drawn as a line, which the value axis always includes. */
  targetValue?: number | null;
}

type LinePoint = { t: number; value: number };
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
  /** Also empty if the marks would run together. */
  handoverPath: string;
  idlePath: string;
  targetPath: string;
}

/** Keeps a steady signal from filling the chart with its noise. */
const VALUE_MARGIN_DB = 2;
const MAX_LOG_TICK_COUNT = 3;
const MAX_HANDOVER_MARK_COUNT = 24;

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

export function createValueAxis(
  points: Pick<ChartPoint, 'value'>[],
  metric: Metric,
  targetValue: number | null
): [Scale, number[]] {
  const { breaks } = getValueScale(metric);
  const [minValue = breaks[0], maxValue = breaks[breaks.length - 1]] = extent(
    points,
    point => point.value
  );
  const min = Math.min(minValue, targetValue ?? minValue);
  const max = Math.max(maxValue, targetValue ?? maxValue);
  if (isIlluminance(metric)) {
    return createLightAxis(min, max);
  }
  const scale = scaleLinear()
    .domain([min - VALUE_MARGIN_DB, max + VALUE_MARGIN_DB])
    .nice(8);
  return [scale, scale.ticks(3)];
}

/**
 * A line ends at a gap, an idle period or an unusable point. It continues past
 * stale points, except for light, which is stale when the sensor is off.
 */
function splitIntoLines(
  points: ChartPoint[],
  metric: Metric,
  idlePeriods: TimeRange[]
): LinePoint[][] {
  const { isStaleValueContinued } = getDefinitionOfMetric(metric);
  const idleEndsMs = idlePeriods.map(([, endMs]) => endMs);
  const lines: LinePoint[][] = [[]];
  let previousIdleCount = 0;
  for (const point of points) {
    const idleCount = bisectRight(idleEndsMs, point.t);
    const isSkipped = isStaleValueContinued && point.readingStatus === 'stale';
    if (
      point.isAfterGap ||
      idleCount > previousIdleCount ||
      (!hasUsableValue(point) && !isSkipped)
    ) {
      lines.push([]);
    }
    if (hasUsableValue(point)) {
      lines[lines.length - 1].push(point);
    }
    previousIdleCount = idleCount;
  }
  return lines.filter(linePoints => linePoints.length > 0);
}

export function buildChartGeometry(
  points: ChartPoint[],
  metric: Metric,
  timeRange: TimeRange,
  { left, right, top, bottom }: PlotArea,
  { idlePeriods = [], targetValue = null }: ChartOptions = {}
): ChartGeometry {
  const getX = createTimeScale(timeRange, idlePeriods, [left, right]);
  const [valueScale, valueTicks] = createValueAxis(points, metric, targetValue);
  const getY = valueScale.range([bottom, top]);
  const lines = splitIntoLines(points, metric, idlePeriods).map(linePoints =>
    linePoints.map(({ t, value }): Vertex => [getX(t), getY(value)])
  );
  const hasFewHandovers =
    points.filter(point => point.isHandover).length <= MAX_HANDOVER_MARK_COUNT;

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
      (point, x) =>
        hasFewHandovers && point.isHandover && `M${x - 3},${top - 7}h6l-3,5z`
    ),
    idlePath: idlePeriods
      .map(
        ([startMs, endMs]) => `M${getX((startMs + endMs) / 2)},${top}V${bottom}`
      )
      .join(''),
    targetPath:
      targetValue === null ? '' : `M${left},${getY(targetValue)}H${right}`,
  };
}
