// Shares reports on a test platform, whose PDF files hold the HTML.
import { createServices } from '../src/services/createServices';
import { createTransferOptions } from '../src/services/surveyFile/__tests__/transferFixture';
import { createTestPlatform } from './createTestPlatform';
import { storeMeasuredSurvey } from './evaluation';

export const HOSTILE_TEXT = `<script>alert("x")</script> & ]]> </style> 東京 📶`;
export const ESCAPED_HOSTILE_TEXT =
  '&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; &amp; ]]&gt; &lt;/style&gt; 東京 📶';

export function createReportServices(platformOverrides = {}) {
  return createServices(createTestPlatform(platformOverrides));
}

function extractText(html) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function getSharedReport({ platform }) {
  const html = platform.fileStorage.sharedFiles.at(-1).content.toString();
  const figures = html.match(/<figure>.*?<\/figure>/gs) ?? [];
  return {
    html,
    text: extractText(html.slice(html.indexOf('<body>'))),
    figures,
    /** The numbered badges on the first drawing. */
    badges: Array.from(
      (figures[0] ?? '')
        .split('class="scale-bar"')[0]
        .matchAll(/"badge-number" x="(.*?)" y="(.*?)"[^>]*>(\d+)/g),
      ([, x, y, number]) => ({ number: +number, x: +x, y: +y })
    ),
  };
}

export async function shareStoredReport(services, surveyId) {
  await services.startServices();
  await services.reportExporter.shareSurveyReport(
    surveyId,
    createTransferOptions()
  );
  return getSharedReport(services);
}

/** Stores a survey with `content`, and returns its report. */
export async function shareReport(content, services = createReportServices()) {
  const { id } = await storeMeasuredSurvey(services.database, content);
  return shareStoredReport(services, id);
}
