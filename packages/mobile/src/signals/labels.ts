// The user's words for network types, daylight periods, carriers and surveys.
import type { DaylightPeriod, NetworkType } from '@wavetrail/shared';

import { formatCount } from '../helpers/formatNumber';
import type { Survey } from '../models/survey';

export const NETWORK_TYPE_LABELS: Record<NetworkType, string> = {
  NR: '5G SA',
  LTE: 'LTE',
  '3G': '3G',
  '2G': '2G',
  unknown: 'Unknown',
  none: 'No service',
};

export const DAYLIGHT_PERIOD_LABELS: Record<DaylightPeriod, string> = {
  daylight: 'Daylight',
  afterDark: 'After dark',
};

export function getCarrierLabel(carrier: string | null): string {
  return carrier || 'Unknown carrier';
}

export function describeSurveySize({
  readingCount,
}: Pick<Survey, 'readingCount'>): string {
  return readingCount > 0 ? formatCount(readingCount, 'reading') : 'Spots only';
}
