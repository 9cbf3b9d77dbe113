// Numbers as the user reads them, in the phone's locale.
import type { Coordinate } from '@wavetrail/shared';

/** Shown in place of a value that does not exist. */
export const MISSING_VALUE = '–';

// Constructing a NumberFormat is slow under Hermes, so each is made once.
const NUMBER_FORMATS = [0, 1, 2].map(
  maximumFractionDigits =>
    new Intl.NumberFormat(undefined, { maximumFractionDigits })
);

const RATIO_FORMAT = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export type FractionDigitCount = 0 | 1 | 2;

export function formatNumber(
  value: number,
  maxFractionDigits: FractionDigitCount = 0
): string {
  const magnitude = Number(Math.abs(value).toFixed(maxFractionDigits));
  const sign = value < 0 && magnitude > 0 ? '−' : '';
  return sign + NUMBER_FORMATS[maxFractionDigits].format(magnitude);
}

export function formatRatio(ratio: number): string {
  return RATIO_FORMAT.format(ratio);
}

/**
 * Prefixes "<" if `value` is below one of `limits` but is formatted like it, so
 * that rounding never contradicts a rating or a verdict.
 */
export function formatAgainstLimits(
  value: number | null,
  limits: number[],
  formatValue: (value: number) => string
): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  const text = formatValue(value);
  const isRoundedUpToLimit = limits.some(
    limit => value < limit && formatValue(limit) === text
  );
  return isRoundedUpToLimit ? `<${text}` : text;
}

/** Never rounds a share that exists to 0%, or an incomplete one to 100%. */
export function formatShare(share: number): string {
  if (share > 0 && share < 0.005) {
    return '<1%';
  }
  return share >= 0.995 && share < 1 ? '>99%' : `${formatNumber(share * 100)}%`;
}

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatCoordinate({ lat, lon }: Coordinate): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
