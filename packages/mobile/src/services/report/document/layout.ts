// The structure that every report shares: document, opening page and sections.
import type { Statistic } from '../../../signals/statisticLabels';
import { html, type Content, type Markup } from './markup';
import { createStylesheet } from './stylesheet';

/** The web view that prints a report has JavaScript and file access enabled. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:";
const MAX_LARGE_TITLE_LENGTH = 40;

export interface ReportSection {
  title: string;
  introduction?: string;
  content: Content;
  note?: string;
}

export interface ReportHeading {
  /** The kind of report, such as "WiFi survey report". */
  category: string;
  title: string;
  subtitle: string;
}

export function renderDocument(title: string, body: Content): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_SECURITY_POLICY}"
        />
        <title>${title}</title>
        <style>
          ${createStylesheet(title)}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}

/** `figure` shrinks if that is needed to keep to one page. */
export function renderOpeningPage(
  { category, title, subtitle }: ReportHeading,
  summary: Content,
  figure: Markup | null
): Markup {
  const isTitleLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return html`<div class="opening">
    <header>
      <p class="masthead"><span>${category}</span><span>Wavetrail</span></p>
      <h1 class="${isTitleLong && 'long'}">${title}</h1>
      <p class="subtitle">${subtitle}</p>
    </header>
    ${summary} ${figure}
  </div>`;
}

/** `scopeLabel`, such as the name of a SIM, is shown beside each title. */
export function renderSections(
  sections: (ReportSection | null)[],
  scopeLabel: string | null = null
): Markup[] {
  const scope = scopeLabel && html`<span class="overline">${scopeLabel}</span>`;
  return sections
    .filter(section => section !== null)
    .map(
      ({ title, introduction, content, note }) =>
        html`<section>
          <h2>${title} ${scope}</h2>
          ${introduction && html`<p class="introduction">${introduction}</p>`}
          ${content} ${renderNote(note)}
        </section>`
    );
}

export function renderNote(note: string | undefined): Content {
  return note && html`<p class="note">${note}</p>`;
}

/** Keeps the line breaks and the writing direction of `text`. */
export function renderUserText(text: string): Markup {
  return html`<p class="user-text" dir="auto">${text}</p>`;
}

export function renderStatistics(statistics: Statistic[]): Markup {
  const items = statistics.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`
  );
  return html`<dl class="statistics">${items}</dl>`;
}
