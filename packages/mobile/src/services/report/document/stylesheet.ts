// The colours and CSS of a report. It uses no CSS background, which iOS may omit.
import { PAGE_LAYOUT } from '../../../platform/PdfPrinter';
import { Markup } from './markup';

export const PRINT_COLORS = {
  text: '#16181D',
  secondaryText: '#565A63',
  rule: '#CDD0D6',
  fill: '#F1F2F4',
  paper: '#FFFFFF',
  accent: '#0753BF',
  met: '#17692F',
  notMet: '#B3201A',
  incomplete: '#855A00',
};

const { widthPt, heightPt, marginPt, bottomMarginPt } = PAGE_LAYOUT;
const { text, secondaryText, rule, paper, accent } = PRINT_COLORS;
const PIXELS_PER_POINT = 4 / 3;

export const CONTENT_WIDTH_PX = Math.floor(
  (widthPt - 2 * marginPt) * PIXELS_PER_POINT
);
/** Slightly less than a page, so that rounding never adds an empty one. */
const OPENING_PAGE_HEIGHT_PT = heightPt - marginPt - bottomMarginPt - 6;
const FONT_FAMILY =
  '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';
const FOOTER_STYLE = `font: 7.5pt ${FONT_FAMILY}; color: ${secondaryText};`;

const DOCUMENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  width: ${CONTENT_WIDTH_PX}px; margin: 0 auto; color: ${text};
  font: 9.5pt/1.4 ${FONT_FAMILY}; font-variant-numeric: tabular-nums;
  word-break: break-word; -webkit-text-size-adjust: none;
}
svg { display: block; flex: none; }
svg text { font-size: 10px; }
.halo { paint-order: stroke; stroke: ${paper}; stroke-width: 3px; stroke-linejoin: round; }
.note { margin-top: 6px; font-size: 8.5pt; color: ${secondaryText}; }
small { display: block; font-size: 8pt; color: ${secondaryText}; }
.user-text { white-space: pre-wrap; }
.inline { display: flex; align-items: center; }
.inline svg { margin-right: 6px; }

.opening {
  display: flex; flex-direction: column; max-height: ${OPENING_PAGE_HEIGHT_PT}pt;
  margin-bottom: 26px; page-break-inside: avoid;
}
section + .opening { page-break-before: always; }
.opening figure { display: contents; }
.drawing { flex: 0 1 auto; min-height: 0; }
.masthead {
  display: flex; justify-content: space-between; padding-bottom: 7px;
  border-bottom: 2px solid ${accent}; color: ${accent};
  font-size: 8pt; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase;
}
h1 { margin-top: 24px; font-size: 25pt; line-height: 1.15; letter-spacing: -0.01em; }
h1.long { font-size: 18pt; }
.subtitle { margin: 5px 0 18px; font-size: 11pt; color: ${secondaryText}; }

.results { display: flex; margin-bottom: 14px; }
.result + .result { margin-left: 12px; }
.result { flex: 1; padding: 13px 16px; border: 1px solid ${rule}; border-left-width: 5px; }
.result h2 { margin: 0; padding: 0; border: 0; font-size: 15pt; }
.result .statement { margin-top: 3px; font-size: 12pt; }
.result .target { margin-top: 9px; padding-top: 8px; border-top: 1px solid ${rule}; }
.surveys { display: flex; flex-wrap: wrap; margin-bottom: 8px; }
.surveys p { width: 50%; padding: 0 12px 8px 0; }
.overline { font-size: 8.5pt; font-weight: 700; color: ${secondaryText}; }

.statistics { display: flex; margin: 4px 0 16px; }
.statistics div { flex: auto; max-width: 135px; padding: 0 11px; border-left: 1px solid ${rule}; white-space: nowrap; }
.statistics div:first-child { padding-left: 0; border: 0; }
.statistics dt { font-size: 8pt; color: ${secondaryText}; }
.statistics dd { font-size: 14pt; font-weight: 700; }

.legend { display: flex; margin-top: 8px; font-size: 8pt; line-height: 1.3; }
.legend.classes div { flex: 1; padding-right: 4px; }
.legend.symbols { flex-wrap: wrap; }
.legend.symbols .inline { margin-right: 16px; }

section { margin-bottom: 26px; page-break-inside: avoid; }
section:last-child { margin-bottom: 0; }
section:has(tr:nth-child(13)) { page-break-inside: auto; }
h2 { margin-bottom: 8px; padding-bottom: 4px; border-bottom: 1.5px solid ${text}; font-size: 13pt; }
h2 span { float: right; margin-top: 5px; }
.introduction { margin-bottom: 8px; }
h2, .introduction, thead, tr:nth-child(-n + 2):not(:last-child) { page-break-after: avoid; }
.note, tr:nth-last-child(-n + 2):not(:first-child) { page-break-before: avoid; }

table { width: 100%; border-collapse: collapse; font-size: 9pt; }
tr { page-break-inside: avoid; }
th, td { padding: 3px 14px 3px 0; border-bottom: 1px solid ${rule}; text-align: left; }
th:last-child, td:last-child { padding-right: 0; }
th { font-size: 8pt; color: ${secondaryText}; word-break: normal; vertical-align: bottom; }
.number { text-align: right; }
.number + :not(.number) { padding-left: 14px; }
td.number, td.label { white-space: nowrap; }
.badge { width: 1%; }
.properties td { white-space: pre-line; }
.properties th { width: 22%; padding-top: 5px; vertical-align: top; }
`;

/** Escapes every character that could end the string or the style element. */
function formatCssString(value: string): string {
  const escapedValue = value.replace(
    /["\\<\n\r\f]/g,
    character => `\\${character.charCodeAt(0).toString(16)} `
  );
  return `"${escapedValue}"`;
}

/** The footer needs Chromium 131. Other engines leave it out. */
export function createStylesheet(footerText: string): Markup {
  return new Markup(`
@page {
  size: A4; margin: ${marginPt}pt ${marginPt}pt ${bottomMarginPt}pt;
  @bottom-left { content: ${formatCssString(footerText)}; width: 85%; ${FOOTER_STYLE} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${FOOTER_STYLE} }
}${DOCUMENT_RULES}`);
}
