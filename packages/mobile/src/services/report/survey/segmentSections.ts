// The evidence for a route's result: its causes of failure and its path segments.
import { sort } from 'd3-array';

import { formatCoordinate, formatShare } from '../../../helpers/formatNumber';
import { joinSentences } from '../../../helpers/formatText';
import { formatTimeWithSeconds } from '../../../helpers/formatTime';
import { FAILURE_CAUSES, type PathSegment } from '../../../models/evaluation';
import { getPrimaryMetricOfSurvey } from '../../../models/survey';
import { formatAmount } from '../../../signals/evaluation/evaluationSentence';
import {
  describeFailingSegments,
  describeMixedCauses,
  describePathSegment,
  getCauseLabel,
  INTERFERENCE_DESCRIPTION,
} from '../../../signals/evaluation/segmentLabels';
import type { ReportSection } from '../document/layout';
import { html } from '../document/markup';
import {
  describeRowLimit,
  renderBar,
  renderTable,
  type Column,
} from '../document/tables';
import { createListBadge, renderBadge } from '../drawings/labels';
import {
  listNumberedSegments,
  MAX_NUMBERED_SEGMENT_COUNT,
  type SimReport,
} from './SimReport';

const MAX_INTERFERENCE_ROW_COUNT = 8;

function listSegmentColumns({
  survey,
  formatter,
}: SimReport): Column<PathSegment>[] {
  const metric = getPrimaryMetricOfSurvey(survey);
  return [
    {
      title: 'Length',
      kind: 'number',
      getCell: segment =>
        describePathSegment(segment, metric, formatter).extent,
    },
    {
      title: 'Worst value',
      kind: 'number',
      getCell: ({ cause, worstValue }) =>
        worstValue !== null &&
        formatter.formatQuantity(
          cause === 'interference' ? 'sinr' : metric,
          worstValue
        ),
    },
    {
      title: 'From',
      getCell: ({ startTimeMs }) => formatTimeWithSeconds(startTimeMs),
    },
    {
      title: 'Starts at',
      kind: 'number',
      getCell: ({ startCoordinate }) => formatCoordinate(startCoordinate),
    },
  ];
}

/** Returns null if one cause explains everything, as the segments then show. */
export function createCauseSection({
  survey,
  evaluation: { route },
  formatter,
}: SimReport): ReportSection | null {
  if (!route?.target) {
    return null;
  }
  const { amounts, basis, measuredAmount } = route;
  const causes = sort(
    FAILURE_CAUSES.filter(cause => amounts[cause] > 0),
    cause => -amounts[cause]
  );
  if (causes.length < 2) {
    return null;
  }
  const metric = getPrimaryMetricOfSurvey(survey);
  return {
    title: 'Why the route falls short',
    content: renderTable(causes, [
      { title: 'Likely cause', getCell: cause => getCauseLabel(cause, metric) },
      {
        title: 'In all',
        kind: 'number',
        getCell: cause => formatAmount(amounts[cause], basis, formatter),
      },
      {
        title: 'Share of what was measured',
        kind: 'number',
        getCell: cause => formatShare(amounts[cause] / measuredAmount),
      },
      {
        title: '',
        kind: 'badge',
        getCell: cause => renderBar(amounts[cause] / measuredAmount),
      },
    ]),
  };
}

export function createFailingSegmentSection(
  report: SimReport
): ReportSection | null {
  const { failing, route } = report.evaluation;
  if (failing.totalCount === 0) {
    return null;
  }
  const metric = getPrimaryMetricOfSurvey(report.survey);
  const { title, note } = describeFailingSegments(failing, report.formatter);
  return {
    title,
    introduction: joinSentences(
      route?.lighting &&
        `A stretch falls short below ${report.formatter.formatQuantity('light', route.lighting.shortfallLux)}.`,
      note,
      'The numbers are those on the map.'
    ),
    content: renderTable(listNumberedSegments(report), [
      {
        title: 'No.',
        kind: 'badge',
        getCell: (_, index) => renderBadge(createListBadge(index)),
      },
      {
        title: 'Finding',
        getCell: segment => [
          getCauseLabel(segment.cause, metric),
          html`<small>${describeMixedCauses(segment, metric)}</small>`,
        ],
      },
      ...listSegmentColumns(report),
    ]),
    note: describeRowLimit(
      MAX_NUMBERED_SEGMENT_COUNT,
      failing.totalCount,
      'longest'
    ),
  };
}

export function createInterferenceSection(
  report: SimReport
): ReportSection | null {
  const { segments, totalCount } = report.evaluation.interference;
  if (totalCount === 0) {
    return null;
  }
  return {
    title: INTERFERENCE_DESCRIPTION.title,
    introduction: INTERFERENCE_DESCRIPTION.note,
    content: renderTable(
      segments.slice(0, MAX_INTERFERENCE_ROW_COUNT),
      listSegmentColumns(report)
    ),
    note: describeRowLimit(MAX_INTERFERENCE_ROW_COUNT, totalCount, 'longest'),
  };
}
