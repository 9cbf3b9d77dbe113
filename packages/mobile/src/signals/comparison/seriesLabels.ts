// Names the series of a comparison, and gives each a letter and a line style.
import { min } from 'd3-array';

import { joinDetails } from '../../helpers/formatNumber';
import { formatDateTime } from '../../helpers/formatTime';
import type { ComparedSeries } from '../../models/comparison';

/** A longer survey name would not leave room for the rest of a sentence. */
const MAX_SHORT_NAME_LENGTH = 24;

// The colours are from the colour-blind-safe Okabe-Ito palette. Black text is
// legible on each, and the dashes tell the lines apart in black and white.
const SERIES_STYLES = [
  { letter: 'A', color: '#CC79A7', dashArray: '7 4' },
  { letter: 'B', color: '#56B4E9', dashArray: undefined },
  { letter: 'C', color: '#009E73', dashArray: '2 3' },
  { letter: 'D', color: '#E69F00', dashArray: '9 3 2 3' },
];

export interface SeriesLabel {
  letter: string;
  color: string;
  /** For SVG's `stroke-dasharray`. Undefined for a solid line. */
  dashArray: string | undefined;
  /** For sentences: the carrier, "Before", a short survey name or "Survey A". */
  shortName: string;
  /** The survey's name. */
  title: string;
  /** Its date, carrier and SIM. */
  details: string;
}

function areUsableNames(names: (string | null)[]): names is string[] {
  return (
    new Set(names).size === names.length &&
    names.every(name => name && name.length <= MAX_SHORT_NAME_LENGTH)
  );
}

/** Two default names differ only in a few digits, so they are replaced. */
function listChronologicalNames(series: ComparedSeries[]): (string | null)[] {
  const firstStartedAt = min(series, ({ survey }) => survey.startedAt);
  return series.map(({ survey, hasDefaultName }) => {
    const name = survey.startedAt === firstStartedAt ? 'Before' : 'After';
    return hasDefaultName ? name : null;
  });
}

export function listSeriesLabels(series: ComparedSeries[]): SeriesLabel[] {
  const shortNames = [
    series.map(({ carrierName }) => carrierName),
    listChronologicalNames(series),
    series.map(({ survey }) => survey.name),
  ].find(areUsableNames);
  return series.map(({ survey, carrierName, simSlot, sims }, index) => ({
    ...SERIES_STYLES[index],
    shortName: shortNames?.[index] ?? `Survey ${SERIES_STYLES[index].letter}`,
    title: survey.name,
    details: joinDetails(
      formatDateTime(survey.startedAt),
      carrierName,
      sims.length > 1 && `SIM ${simSlot}`
    ),
  }));
}
