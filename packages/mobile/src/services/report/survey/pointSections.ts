// The tables of a survey's rooms and point measurements.
import { sort } from 'd3-array';

import {
  formatCoordinate,
  formatCount,
  formatNumber,
} from '../../../helpers/formatNumber';
import { joinSentences } from '../../../helpers/formatText';
import { formatTime } from '../../../helpers/formatTime';
import type { RoomEvaluation } from '../../../models/evaluation';
import { getPrimaryMetricOfSurvey } from '../../../models/survey';
import { describeTargetLimits } from '../../../signals/evaluation/targetLabels';
import { formatIlluminance } from '../../../signals/light/illuminanceLabels';
import {
  describePointSource,
  formatPointValue,
} from '../../../signals/pointMeasurementLabels';
import type { UnitFormatter } from '../../../signals/unitFormatter';
import type { ReportSection } from '../document/layout';
import { html } from '../document/markup';
import {
  describeRowLimit,
  MAX_ROOM_ROW_COUNT,
  renderTable,
  type Column,
} from '../document/tables';
import { renderVerdictCell } from '../document/verdicts';
import { createPointBadge, renderBadge } from '../drawings/labels';
import {
  listNumberedPoints,
  type ReportPoint,
  type SimReport,
} from './SimReport';

const MAX_OTHER_POINT_ROW_COUNT = 100;

function listPointColumns({
  survey: { followedSource },
  formatter,
}: SimReport): Column<ReportPoint>[] {
  return [
    { title: 'Spot', getCell: point => point.label },
    { title: 'Room', getCell: point => point.room.roomName },
    {
      title: 'Source',
      getCell: ({ measurement }) =>
        describePointSource(measurement, followedSource),
    },
    {
      title: 'Value',
      kind: 'number',
      getCell: ({ measurement, room }) =>
        formatPointValue(
          measurement,
          followedSource,
          formatter,
          room.lighting?.shortfallLux
        ),
    },
    {
      title: 'Time',
      kind: 'number',
      getCell: ({ measurement }) => formatTime(measurement.t),
    },
    {
      title: 'Position',
      kind: 'number',
      getCell: ({ position }) => position && formatCoordinate(position),
    },
    {
      title: 'From the left',
      kind: 'number',
      getCell: ({ planPosition }) =>
        planPosition && formatter.formatPlanLength(planPosition.xM),
    },
    {
      title: 'From the top',
      kind: 'number',
      getCell: ({ planPosition }) =>
        planPosition && formatter.formatPlanLength(planPosition.yM),
    },
  ];
}

function listLightingColumns(
  formatter: UnitFormatter
): Column<RoomEvaluation>[] {
  const unit = formatter.getUnitSymbol('light');
  const titles = {
    mean: `Mean (${unit})`,
    min: `Min (${unit})`,
    uniformity: 'U0',
  };
  return (['mean', 'min', 'uniformity'] as const).map(quantity => ({
    title: titles[quantity],
    kind: 'number',
    getCell: ({ lighting }) =>
      lighting && formatIlluminance(lighting.illuminance, formatter)[quantity],
  }));
}

/** Returns null if the survey's own result already is that of its only room. */
export function createRoomSection({
  survey,
  evaluation,
  formatter,
}: SimReport): ReportSection | null {
  const { rooms, basis } = evaluation;
  if (rooms.length < (basis === 'pointMeasurements' ? 2 : 1)) {
    return null;
  }
  const metric = getPrimaryMetricOfSurvey(survey);
  const failingFirst = sort(
    rooms,
    room => room.verdict !== 'notMet',
    room => room.roomName === null
  );
  return {
    title: 'Rooms',
    content: renderTable(failingFirst.slice(0, MAX_ROOM_ROW_COUNT), [
      {
        title: 'Room',
        getCell: ({ roomName }) => html`<b>${roomName ?? 'No room'}</b>`,
      },
      {
        title: 'Target',
        getCell: ({ target }) =>
          target &&
          html`${target.label}<small
              >${describeTargetLimits(target, metric, formatter)}</small
            >`,
      },
      {
        title: 'Spots',
        kind: 'number',
        getCell: room => formatNumber(room.pointMeasurementIds.length),
      },
      {
        title: 'Fall short',
        kind: 'number',
        getCell: room =>
          room.target && formatNumber(room.failingPointMeasurementIds.length),
      },
      ...listLightingColumns(formatter),
      {
        title: 'Result',
        kind: 'label',
        getCell: room => renderVerdictCell(room.verdict),
      },
    ]),
    note: describeRowLimit(MAX_ROOM_ROW_COUNT, rooms.length, 'first'),
  };
}

export function createFailingPointSection(
  report: SimReport
): ReportSection | null {
  const {
    evaluation: { rooms },
    points,
    formatter,
  } = report;
  const listedPoints = listNumberedPoints(report);
  if (listedPoints.length === 0) {
    return null;
  }
  const failingCount = points.filter(point => point.isFailing).length;
  const lighting = rooms.length === 1 && rooms[0].lighting;
  return {
    title: `${formatCount(failingCount, 'spot falls', 'spots fall')} short`,
    introduction: joinSentences(
      lighting &&
        `A spot falls short below ${formatter.formatQuantity('light', lighting.shortfallLux)}.`,
      report.planLayout && 'The numbers are those on the plan.',
      listedPoints.some(point => point.position) &&
        'The numbers are those on the map.'
    ),
    content: renderTable(listedPoints, [
      {
        title: 'No.',
        kind: 'badge',
        getCell: ({ position, planPosition, markerNumber }) =>
          (position ?? planPosition) &&
          renderBadge(createPointBadge(markerNumber)),
      },
      ...listPointColumns(report),
    ]),
    note: describeRowLimit(listedPoints.length, failingCount, 'first'),
  };
}

/** Lists the points that do not fall short. */
export function createOtherPointSection(
  report: SimReport
): ReportSection | null {
  const otherPoints = report.points.filter(point => !point.isFailing);
  if (otherPoints.length === 0) {
    return null;
  }
  return {
    title: otherPoints.length < report.points.length ? 'Other spots' : 'Spots',
    content: renderTable(
      otherPoints.slice(0, MAX_OTHER_POINT_ROW_COUNT),
      listPointColumns(report)
    ),
    note: describeRowLimit(
      MAX_OTHER_POINT_ROW_COUNT,
      otherPoints.length,
      'first'
    ),
  };
}
