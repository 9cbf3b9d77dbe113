// Draws a survey's path, or its floor plan, small enough for a list row.
import { normalizeLongitude, type Coordinate } from '@wavetrail/shared';
import { extent, groups } from 'd3-array';

import {
  getOppositeCorners,
  getPlanRectangle,
  type PlanPosition,
} from '../../models/floorPlan';
import { getSimSlot } from '../../models/reading';
import {
  getPrimaryMetricOfSurvey,
  type IndoorSurvey,
  type PointMeasurement,
} from '../../models/survey';
import {
  THUMBNAIL_SIZE,
  type ThumbnailLayer,
} from '../../models/surveyPreview';
import { getIndoorScale } from '../../signals/indoorScale';
import { getRatedValue } from '../../signals/measurementLabels';
import { getRating, NO_VALUE_CLASS } from '../../signals/valueClasses';
import type { PathSection } from '../analysis/pathSections';

type Vertex = [x: number, y: number];

/** The path is drawn in steps of about this length, each in one colour. */
const MIN_STEP = 4;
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

function drawDot(vertex: Vertex, color: string): ThumbnailLayer {
  return { kind: 'dots', color, path: `M${vertex}h.1` };
}

/** A section that is shorter than one step is drawn as a dot. */
function drawSection(
  runs: PathSection,
  projectCoordinate: (coordinate: Coordinate) => Vertex
): ThumbnailLayer[] {
  const lines: ThumbnailLayer[] = [];
  let lastVertex = projectCoordinate(runs[0].coordinates[0]);
  for (const { valueClass, coordinates } of runs) {
    const { color } = valueClass;
    for (const vertex of coordinates.map(projectCoordinate)) {
      if (
        Math.hypot(vertex[0] - lastVertex[0], vertex[1] - lastVertex[1]) <
        MIN_STEP
      ) {
        continue;
      }
      if (lines.at(-1)?.color !== color) {
        lines.push({
          kind: valueClass === NO_VALUE_CLASS ? 'dashes' : 'line',
          color,
          path: `M${lastVertex}`,
        });
      }
      lines[lines.length - 1].path += ` ${vertex}`;
      lastVertex = vertex;
    }
  }
  const measuredRun = runs.find(run => run.valueClass !== NO_VALUE_CLASS);
  return lines.length === 0 && measuredRun
    ? [drawDot(lastVertex, measuredRun.valueClass.color)]
    : lines;
}

/** Joins the layers of one kind and colour, because each is a native view. */
function mergeLayers(layers: ThumbnailLayer[]): ThumbnailLayer[] {
  return groups(layers, ({ kind, color }) => kind + color).map(([, group]) => ({
    ...group[0],
    path: [...new Set(group.map(layer => layer.path))].join(''),
  }));
}

export function drawPathThumbnail(sections: PathSection[]): ThumbnailLayer[] {
  if (sections.length === 0) {
    return [];
  }
  const projectCoordinate = createProjection(
    sections.flat().flatMap(run => run.coordinates)
  );
  return mergeLayers(
    sections.flatMap(runs => drawSection(runs, projectCoordinate))
  );
}

/** Draws the plan's edge, its rooms and the point measurements of `simSlot`. */
export function drawPlanThumbnail(
  survey: IndoorSurvey,
  pointMeasurements: PointMeasurement[],
  simSlot: number
): ThumbnailLayer[] {
  const { widthM, heightM, rooms } = survey.floorPlan;
  const valueScale = getIndoorScale(getPrimaryMetricOfSurvey(survey));
  const scale = (THUMBNAIL_SIZE - MARGIN) / Math.max(widthM, heightM);
  const projectPosition = ({ xM, yM }: PlanPosition): Vertex => [
    Math.round(THUMBNAIL_SIZE / 2 + (xM - widthM / 2) * scale),
    Math.round(THUMBNAIL_SIZE / 2 + (yM - heightM / 2) * scale),
  ];
  const outlines = [getPlanRectangle(survey.floorPlan), ...rooms].map(
    (rectangle): ThumbnailLayer => {
      const [[left, top], [right, bottom]] =
        getOppositeCorners(rectangle).map(projectPosition);
      return {
        kind: 'outline',
        color: NO_VALUE_CLASS.color,
        path: `M${left},${top}H${right}V${bottom}H${left}Z`,
      };
    }
  );
  const dots = pointMeasurements.flatMap(({ planPosition, measurement }) => {
    const { color } = getRating(
      valueScale,
      getRatedValue(measurement, survey.followedSource)
    );
    return planPosition && getSimSlot(measurement) === simSlot
      ? drawDot(projectPosition(planPosition), color)
      : [];
  });
  return mergeLayers([...outlines, ...dots]);
}
