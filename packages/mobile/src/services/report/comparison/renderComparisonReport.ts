// Renders a comparison's report: its outcome first, then the evidence.
import { extent } from 'd3-array';

import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { formatDate } from '../../../helpers/formatTime';
import type {
  ComparedSeries,
  SurveyComparison,
} from '../../../models/comparison';
import {
  describeMethod,
  describeOverlap,
  listComparisonNotes,
} from '../../../signals/comparison/comparisonNotes';
import { describeComparison } from '../../../signals/comparison/comparisonSentence';
import { listSeriesLabels } from '../../../signals/comparison/seriesLabels';
import { describeUnmeasured } from '../../../signals/evaluation/evaluationNotes';
import { getDefinitionOfMetric } from '../../../signals/signalDefinitions';
import {
  renderDocument,
  renderOpeningPage,
  renderSections,
  renderUserText,
  type ReportHeading,
  type ReportSection,
} from '../document/layout';
import { html, type Content, type Markup } from '../document/markup';
import { renderPropertyTable } from '../document/tables';
import { renderResultPanels } from '../document/verdicts';
import {
  describeLimitations,
  describeOrigin,
  describeTarget,
  listRecordingDetails,
} from '../methodLabels';
import { getSignalReport } from '../signalReports/signalReports';
import { renderChangeFigure } from './changeFigure';
import { describePairing, type ComparisonReport } from './ComparisonReport';
import {
  createDistributionSection,
  createPairSection,
  createRoomSection,
  createSideBySideSection,
  listChangeSections,
} from './comparisonSections';

export function getComparisonTitle({ series }: SurveyComparison): string {
  const names = listSeriesLabels(series).map(label => label.shortName);
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} compared`;
}

function createHeading(comparison: SurveyComparison): ReportHeading {
  const [firstMs = 0, lastMs = 0] = extent(
    comparison.series,
    ({ survey }) => survey.startedAt
  );
  return {
    category: `${getDefinitionOfMetric(comparison.metric).label} comparison report`,
    title: getComparisonTitle(comparison),
    subtitle: [...new Set([formatDate(firstMs), formatDate(lastMs)])].join(
      ' to '
    ),
  };
}

function renderSummary({ comparison, formatter }: ComparisonReport): Content {
  const { series, target, metric } = comparison;
  const { title, statement } = describeComparison(comparison);
  const surveys = listSeriesLabels(series).map(
    label =>
      html`<p>
        <b>${label.letter}: ${label.title}</b> <small>${label.details}</small>
      </p>`
  );
  return [
    renderResultPanels([
      {
        verdict: null,
        title,
        statement: `${statement}.`,
        notes: [
          describeOverlap(comparison),
          ...listComparisonNotes(comparison).map(note => note.text),
        ],
        targetText: target && describeTarget(target, metric, formatter),
      },
    ]),
    html`<div class="surveys">${surveys}</div>`,
  ];
}

/** The two SIMs of one survey share its note. */
function listNoteSections({ series }: SurveyComparison): ReportSection[] {
  const surveysById = new Map(series.map(({ survey }) => [survey.id, survey]));
  return [...surveysById.values()]
    .filter(({ note }) => note !== '')
    .map(({ name, note }) => ({
      title: `Note on ${name}`,
      content: renderUserText(note),
    }));
}

function describeRecording(
  { survey, evaluation }: ComparedSeries,
  { platform, formatter }: ComparisonReport
): string {
  const details = listRecordingDetails(survey, platform).map(
    ({ label, value }) => `${label}: ${value}`
  );
  return details
    .concat(describeUnmeasured(evaluation, survey, formatter) ?? [])
    .join('\n');
}

function createMethodSection(report: ComparisonReport): ReportSection {
  const { comparison, platform } = report;
  const { series, metric } = comparison;
  const [{ survey }] = series;
  return {
    title: 'Method',
    content: renderPropertyTable([
      {
        label: 'Measured',
        value: getSignalReport(survey).describeMeasurement(metric),
      },
      { label: 'Compared', value: describeMethod(comparison) },
      ...listSeriesLabels(series).map(({ shortName }, index) => ({
        label: shortName,
        value: describeRecording(series[index], report),
      })),
      { label: 'Limits', value: describeLimitations(survey) },
    ]),
    note: describeOrigin(platform, survey.startedAt),
  };
}

/** Resolves to the HTML document. */
export async function renderComparisonReport(
  report: ComparisonReport
): Promise<string> {
  const { comparison, drawnPairs } = report;
  const heading = createHeading(comparison);
  // With one pair, the figure is on the opening page instead of in a section.
  const hasOnePair = comparison.pairs.length === 1;
  const figures: (Markup | null)[] = [];
  const pairSections: (ReportSection | null)[] = [];
  for (const pair of drawnPairs) {
    await yieldToEventLoop();
    const figure = await renderChangeFigure(report, pair);
    figures.push(figure);
    pairSections.push(
      figure && !hasOnePair
        ? { title: describePairing(report, pair), content: figure }
        : null,
      ...listChangeSections(report, pair)
    );
  }
  await yieldToEventLoop();
  return renderDocument(heading.title, [
    renderOpeningPage(
      heading,
      renderSummary(report),
      (hasOnePair && figures.at(0)) || null
    ),
    renderSections([
      createSideBySideSection(report),
      createDistributionSection(report),
      createPairSection(report),
      createRoomSection(report),
      ...pairSections,
      ...listNoteSections(comparison),
      createMethodSection(report),
    ]),
  ]);
}
