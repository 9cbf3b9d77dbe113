// Shows a verdict by its symbol and words, so that it needs no colour.
import type { Verdict } from '../../../models/evaluation';
import { SHORT_VERDICT_LABELS } from '../../../signals/evaluation/evaluationSentence';
import { renderNote } from './layout';
import { html, svg, type Content, type Markup } from './markup';
import { PRINT_COLORS } from './stylesheet';

/** Each is drawn in white on a disc with a diameter of 20. */
const SYMBOL_PATHS: Record<Verdict | 'none', string> = {
  met: 'M5.5 10.5l3 3 6-7',
  notMet: 'M6.5 6.5l7 7m0-7l-7 7',
  incomplete: 'M10 5.5v5m0 4v.01',
  none: 'M10 5.5v.01m0 4v5',
};

export interface ResultPanel {
  verdict: Verdict | null;
  /** What the result applies to, such as one SIM. */
  scopeLabel?: string | null;
  title: string;
  statement: string;
  notes: string[];
  targetText: string | null;
}

function getVerdictColor(verdict: Verdict | null): string {
  return PRINT_COLORS[verdict ?? 'accent'];
}

function renderVerdictLabel(verdict: Verdict | null, label: string): Markup {
  const color = getVerdictColor(verdict);
  const symbol = svg`<svg width="1.1em" height="1.1em" viewBox="0 0 20 20">
    <circle cx="10" cy="10" r="10" fill="${color}"/>
    <path d="${SYMBOL_PATHS[verdict ?? 'none']}" fill="none" stroke="${PRINT_COLORS.paper}"
      stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return html`<b class="inline" style="color: ${color}">${symbol}${label}</b>`;
}

export function renderVerdictCell(verdict: Verdict | null): Content {
  return verdict && renderVerdictLabel(verdict, SHORT_VERDICT_LABELS[verdict]);
}

function renderResultPanel({
  verdict,
  scopeLabel,
  title,
  statement,
  notes,
  targetText,
}: ResultPanel): Markup {
  return html`<div
    class="result"
    style="border-left-color: ${getVerdictColor(verdict)}"
  >
    ${scopeLabel && html`<p class="overline">${scopeLabel}</p>`}
    <h2>${renderVerdictLabel(verdict, title)}</h2>
    <p class="statement">${statement}</p>
    ${renderNote(notes.join(' '))}
    ${targetText && html`<p class="target"><b>Target:</b> ${targetText}</p>`}
  </div>`;
}

/** Several panels stand side by side. */
export function renderResultPanels(panels: ResultPanel[]): Markup {
  return html`<div class="results">${panels.map(renderResultPanel)}</div>`;
}
