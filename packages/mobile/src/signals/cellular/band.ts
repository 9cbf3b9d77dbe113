// Derives a cell's frequency band from its channel number.
import { joinDetails } from '../../helpers/formatNumber';
import type { CellDetail } from '../../models/cellDetail';
import { BAND_PLANS, GSM_BANDS, type BandRange } from './bandPlans';

export interface Band {
  /** Such as "B20", "n78", or "n77/n78" if the channel lies in both. */
  name: string;
  /** Null if `name` holds it, or if the candidate bands differ in it. */
  frequencyMHz: number | null;
}

export type Channel = Pick<CellDetail, 'networkType' | 'arfcn' | 'mcc'> &
  Partial<Pick<CellDetail, 'bandHint'>>;

/**
 * Some modems cut an EARFCN to 16 bits. These ranges are unused in their
 * countries, and are B66 or B71 without the 17th bit.
 */
const TRUNCATED_EARFCNS = [
  { mccPattern: /^(302|31[0-6])$/, first: 1200, last: 1799 },
  { mccPattern: /^31[0-6]$/, first: 3050, last: 3399 },
];

const MIN_GIGAHERTZ_FREQUENCY_MHZ = 10_000;

/** Returns the channel number, with the lost bit of a truncated EARFCN. */
export function restoreArfcn({
  networkType,
  arfcn,
  mcc,
}: Channel): number | null {
  if (networkType !== 'LTE' || arfcn === null) {
    return arfcn;
  }
  const isTruncated = TRUNCATED_EARFCNS.some(
    ({ mccPattern, first, last }) =>
      arfcn >= first && arfcn <= last && mccPattern.test(mcc)
  );
  return isTruncated ? arfcn + 2 ** 16 : arfcn;
}

function getGsmBand(arfcn: number | null): Band | null {
  const range = GSM_BANDS.find(
    ([, first, last]) => arfcn !== null && arfcn >= first && arfcn <= last
  );
  return range ? { name: range[0], frequencyMHz: null } : null;
}

/** A hint can lag behind a handover, so it never overrides a known channel. */
function findCandidates(ranges: BandRange[], channel: Channel): BandRange[] {
  const arfcn = restoreArfcn(channel);
  const matches = ranges.filter(
    ([, , first, last]) => arfcn !== null && arfcn >= first && arfcn <= last
  );
  const hintedRange = (matches.length > 0 ? matches : ranges).find(
    ([bandNumber]) => bandNumber === channel.bandHint
  );
  return hintedRange ? [hintedRange] : matches;
}

export function getBand(channel: Channel): Band | null {
  const { networkType } = channel;
  if (networkType === 'none' || networkType === 'unknown') {
    return null;
  }
  if (networkType === '2G') {
    return getGsmBand(channel.arfcn);
  }
  const { prefix, ranges } = BAND_PLANS[networkType];
  const candidates = findCandidates(ranges, channel);
  if (candidates.length === 0) {
    return null;
  }
  const [[, frequencyMHz]] = candidates;
  const hasOneFrequency = candidates.every(
    ([, candidateMHz]) => candidateMHz === frequencyMHz
  );
  return {
    name: candidates.map(([bandNumber]) => prefix + bandNumber).join('/'),
    frequencyMHz: hasOneFrequency ? frequencyMHz : null,
  };
}

/** Returns the band of the NR leg on 5G NSA, if the modem listed that cell. */
export function getNrLegBand({
  nrArfcn,
  nrBandHint,
  mcc,
}: CellDetail): Band | null {
  return getBand({
    networkType: 'NR',
    arfcn: nrArfcn,
    bandHint: nrBandHint,
    mcc,
  });
}

function formatFrequency(frequencyMHz: number): string {
  return frequencyMHz < MIN_GIGAHERTZ_FREQUENCY_MHZ
    ? `${frequencyMHz} MHz`
    : `${frequencyMHz / 1000} GHz`;
}

/** Returns a text such as "B20 · 800 MHz". */
export function describeBand({ name, frequencyMHz }: Band): string {
  return joinDetails(
    name,
    frequencyMHz !== null && formatFrequency(frequencyMHz)
  );
}
