// The chart of Survey Detail, drawn for paper.
import { pairs } from 'd3-array';
import { scaleTime } from 'd3-scale';

import { formatTime, formatTimeWithSeconds } from '../../../helpers/formatTime';
import type { PathSegment } from '../../../models/evaluation';
import type { TimeRange } from '../../../models/timeRange';
import { getDefinitionOfMetric } from '../../../signals/signalDefinitions';
import type { UnitFormatter } from '../../../signals/unitFormatter';
import {
  buildChartGeometry,
  type ChartGeometry,
} from '../../analysis/chartGeometry';
import type { SurveyAnalysis } from '../../analysis/SurveyAnalyzer';
import { svg, type Content, type Markup } from '../document/markup';
import { CONTENT_WIDTH_PX, PRINT_COLORS } from '../document/stylesheet';
import { createListBadge, drawBadge } from '../drawings/labels';
import { renderSymbol, renderSymbolLegend } from '../drawings/legend';

const HEIGHT_PX = 190;
const PLOT_AREA = {
  left: 34,
  right: CONTENT_WIDTH_PX - 20,
  top: 28,
  bottom: HEIGHT_PX - 20,
};
const TICK_SPACING_PX = 80;
const MIN_TICK_SPACING_PX = 50;
const MIN_BADGE_SPACING_PX = 18;
const MAX_SECONDS_AXIS_MS = 10 * 60_000;

const { left, right, top, bottom } = PLOT_AREA;
const { text, secondaryText, rule, accent, notMet } = PRINT_COLORS;
const SEGMENT_FILL = svg`fill="${notMet}" fill-opacity="0.14"`;

/** One kind of mark, with the attributes that style it and its legend symbol. */
interface ChartLayer {
  label: string;
  path: string;
  symbolPath: string;
  attributes: Markup;
}

/** Keeps each item that is at least `minSpacingPx` from the earlier kept ones. */
function selectSpacedItems<Item extends { x: number }>(
  items: Item[],
  minSpacingPx: number
): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    if (keptItems.every(({ x }) => Math.abs(x - item.x) >= minSpacingPx)) {
      keptItems.push(item);
    }
  }
  return keptItems;
}

function listLayers(
  geometry: ChartGeometry,
  { metric, scale }: SurveyAnalysis,
  segments: PathSegment[]
): ChartLayer[] {
  const segmentPaths = segments.map(({ startTimeMs, endTimeMs }) => {
    const [startX, endX] = [startTimeMs, endTimeMs].map(t => geometry.getX(t));
    return `M${startX - 0.5} ${top}H${endX + 0.5}V${bottom}H${startX - 0.5}Z`;
  });
  const layers: ChartLayer[] = [
    {
      label: 'Listed stretch',
      path: segmentPaths.join(''),
      symbolPath: 'M2 1h12v12H2Z',
      attributes: SEGMENT_FILL,
    },
    {
      label: 'Target',
      path: geometry.targetPath,
      symbolPath: 'M0 7H16',
      attributes: svg`stroke="${text}" stroke-width="1.2" stroke-dasharray="6 4"`,
    },
    {
      label: 'Handover',
      path: geometry.handoverPath,
      symbolPath: 'M5 5h6l-3 5Z',
      attributes: svg`fill="${text}"`,
    },
    {
      label: scale.noSignalClass.label,
      path: geometry.noSignalPath,
      symbolPath: 'M8 10v-6',
      attributes: svg`stroke="${text}" stroke-width="2.5"`,
    },
    {
      label: getDefinitionOfMetric(metric).unusableValueLabel,
      path: geometry.unusablePath,
      symbolPath: 'M8 7h0.1',
      attributes: svg`stroke="${secondaryText}" stroke-width="1.6" stroke-linecap="round"`,
    },
    {
      label: 'Idle time skipped',
      path: geometry.idlePath,
      symbolPath: 'M8 1v12',
      attributes: svg`stroke="${text}" stroke-dasharray="2 3"`,
    },
  ];
  return layers.filter(({ path }) => path !== '');
}

function drawTimeAxis(
  { getX }: ChartGeometry,
  [startMs, endMs]: TimeRange,
  idlePeriods: TimeRange[]
): Markup {
  const formatTick =
    endMs - startMs < MAX_SECONDS_AXIS_MS ? formatTimeWithSeconds : formatTime;
  const roundTimesMs = pairs([startMs, ...idlePeriods.flat(), endMs])
    .flatMap(([fromMs, toMs]) => {
      const tickCount = (getX(toMs) - getX(fromMs)) / TICK_SPACING_PX;
      return tickCount < 1
        ? []
        : scaleTime().domain([fromMs, toMs]).ticks(tickCount).map(Number);
    })
    .filter(t => t % 1000 === 0);
  const ticks = selectSpacedItems(
    [
      startMs,
      ...idlePeriods.map(([, idleEndMs]) => idleEndMs),
      endMs,
      ...roundTimesMs,
    ].map(t => ({ t, x: getX(t) })),
    MIN_TICK_SPACING_PX
  ).map(
    ({ t, x }) => svg`<path d="M${x} ${bottom}v4" stroke="${secondaryText}"/>
      <text x="${x}" y="${bottom + 16}" text-anchor="middle">${formatTick(t)}</text>`
  );
  return svg`<path d="M${left} ${bottom}H${right}" stroke="${secondaryText}"/>${ticks}`;
}

function drawSegmentBadges(
  { getX }: ChartGeometry,
  segments: PathSegment[]
): Markup[] {
  return selectSpacedItems(
    segments.map(({ startTimeMs, endTimeMs }, index) => ({
      index,
      x: getX((startTimeMs + endTimeMs) / 2),
    })),
    MIN_BADGE_SPACING_PX
  ).map(({ index, x }) => drawBadge(createListBadge(index), { x, y: 10 }));
}

/** `analysis` must have a reading. `segments` are numbered in their order. */
export function renderTimeChart(
  analysis: SurveyAnalysis,
  targetValue: number | null,
  segments: PathSegment[],
  { formatTick }: UnitFormatter
): Content {
  const { chartPoints, metric, idlePeriods } = analysis;
  const timeRange: TimeRange = [
    chartPoints[0].t,
    chartPoints[chartPoints.length - 1].t,
  ];
  const geometry = buildChartGeometry(
    chartPoints,
    metric,
    timeRange,
    PLOT_AREA,
    { idlePeriods, targetValue }
  );
  const layers = listLayers(geometry, analysis, segments);
  const gridLines = geometry.valueTicks.map(tick => {
    const y = geometry.getY(tick);
    return svg`<path d="M${left} ${y}H${right}" stroke="${rule}" stroke-width="0.7"/>
      <text x="${left - 6}" y="${y + 3.5}" text-anchor="end">${formatTick(metric, tick)}</text>`;
  });
  return [
    svg`<svg width="${CONTENT_WIDTH_PX}" height="${HEIGHT_PX}" fill="${secondaryText}">
      ${gridLines}
      ${layers.map(({ path, attributes }) => svg`<path d="${path}" ${attributes}/>`)}
      <path d="${geometry.linePath}" fill="none" stroke="${accent}" stroke-width="1.2"
        stroke-linecap="round" stroke-linejoin="round"/>
      ${drawTimeAxis(geometry, timeRange, idlePeriods)}
      ${drawSegmentBadges(geometry, segments)}
    </svg>`,
    renderSymbolLegend(
      layers.map(({ label, symbolPath, attributes }) => ({
        label,
        symbol: renderSymbol(svg`<path d="${symbolPath}" ${attributes}/>`, 16),
      }))
    ),
  ];
}
