// Renders a survey's report: the result and drawing first, then the evidence.
import { isSameDay } from 'date-fns/isSameDay';

import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { formatNumber, joinDetails } from '../../../helpers/formatNumber';
import {
  formatDateTime,
  formatDuration,
  formatTime,
} from '../../../helpers/formatTime';
import { getSurveyDurationMs, type Survey } from '../../../models/survey';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import type { Statistic } from '../../../signals/statisticLabels';
import {
  renderDocument,
  renderOpeningPage,
  renderSections,
  renderStatistics,
  renderUserText,
  type ReportHeading,
  type ReportSection,
} from '../document/layout';
import { html, type Content } from '../document/markup';
import { renderResultPanels } from '../document/verdicts';
import { getSignalReport } from '../signalReports/signalReports';
import { createMethodSection } from './methodSection';
import { renderPlanFigure } from './planFigure';
import {
  createFailingPointSection,
  createOtherPointSection,
  createRoomSection,
} from './pointSections';
import { createResultPanel } from './resultPanel';
import { renderRouteFigure } from './routeFigure';
import {
  createCauseSection,
  createFailingSegmentSection,
  createInterferenceSection,
} from './segmentSections';
import type { SimReport } from './SimReport';
import { createDistributionSection, createTimeSection } from './valueSections';

function formatPeriod({ startedAt, endedAt }: Survey): string {
  const start = formatDateTime(startedAt);
  if (endedAt === null || formatDateTime(endedAt) === start) {
    return start;
  }
  const formatEnd = isSameDay(startedAt, endedAt) ? formatTime : formatDateTime;
  return `${start} to ${formatEnd(endedAt)}`;
}

function getSubject(report: SimReport): string | undefined {
  return getSignalReport(report.survey).describeSubject?.(report);
}

/** Returns null if `report` is the only one of `reports`. */
function getSimLabel(report: SimReport, reports: SimReport[]): string | null {
  return reports.length > 1
    ? joinDetails(`SIM ${report.evaluation.simSlot}`, getSubject(report))
    : null;
}

function createHeading(report: SimReport, reports: SimReport[]): ReportHeading {
  const { survey } = report;
  const category = `${getDefinitionOfSurvey(survey).label} survey report`;
  const simLabel = getSimLabel(report, reports);
  return simLabel && report !== reports[0]
    ? {
        category,
        title: simLabel,
        subtitle: joinDetails(survey.name, formatPeriod(survey)),
      }
    : {
        category,
        title: survey.name,
        subtitle: joinDetails(
          formatPeriod(survey),
          !simLabel && getSubject(report)
        ),
      };
}

function listSizeStatistics({
  survey,
  analysis,
  evaluation,
  points,
  formatter,
}: SimReport): Statistic[] {
  const hasRoute = analysis.readingCount > 0;
  const roomCount = evaluation.rooms.filter(
    room => room.roomName !== null
  ).length;
  return [
    hasRoute && {
      label: 'Distance',
      value: formatter.formatDistance(analysis.distanceM),
    },
    hasRoute && {
      label: 'Duration',
      value: formatDuration(getSurveyDurationMs(survey)),
    },
    hasRoute && {
      label: 'Readings',
      value: formatNumber(analysis.readingCount),
    },
    points.length > 0 && { label: 'Spots', value: formatNumber(points.length) },
    !hasRoute &&
      roomCount > 1 && { label: 'Rooms', value: formatNumber(roomCount) },
  ].filter(statistic => statistic !== false);
}

function createNoteSection({ note }: Survey): ReportSection | null {
  return note === '' ? null : { title: 'Note', content: renderUserText(note) };
}

/** The first opening page has the result of every SIM. */
async function renderSimOpening(
  report: SimReport,
  reports: SimReport[]
): Promise<Content> {
  const { survey, baseMap, planLayout } = report;
  const simLabel = getSimLabel(report, reports);
  const shownReports = report === reports[0] ? reports : [report];
  const panels = shownReports.map(shown =>
    createResultPanel(shown, getSimLabel(shown, shownReports))
  );
  const valueStatistics =
    getSignalReport(survey).summarizeValues(report)?.statistics[0] ?? [];
  return renderOpeningPage(
    createHeading(report, reports),
    [
      renderResultPanels(panels),
      shownReports.length > 1 && html`<p class="overline">${simLabel}</p>`,
      renderStatistics([...listSizeStatistics(report), ...valueStatistics]),
    ],
    planLayout
      ? renderPlanFigure(report, planLayout)
      : baseMap && (await renderRouteFigure(report, baseMap))
  );
}

function listEvidenceSections(report: SimReport): (ReportSection | null)[] {
  const signalReport = getSignalReport(report.survey);
  const sampleCount = report.analysis.readingCount + report.points.length;
  return [
    signalReport.createRequirementSection?.(report) ?? null,
    createCauseSection(report),
    createFailingSegmentSection(report),
    createRoomSection(report),
    createFailingPointSection(report),
    sampleCount > 1
      ? createDistributionSection(signalReport.summarizeValues(report))
      : null,
    createTimeSection(report),
    createInterferenceSection(report),
    ...signalReport.listDetailSections(report),
    createOtherPointSection(report),
  ];
}

/** Resolves to the HTML document. `reports` holds one entry for each SIM. */
export async function renderSurveyReport(
  reports: SimReport[]
): Promise<string> {
  const [{ survey }] = reports;
  const body: Content[] = [];
  for (const report of reports) {
    await yieldToEventLoop();
    body.push(await renderSimOpening(report, reports));
    await yieldToEventLoop();
    body.push(
      report === reports[0] && renderSections([createNoteSection(survey)]),
      renderSections(listEvidenceSections(report), getSimLabel(report, reports))
    );
  }
  body.push(renderSections([createMethodSection(reports)]));
  await yieldToEventLoop();
  return renderDocument(survey.name, body);
}
