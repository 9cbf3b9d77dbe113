// The user's words for what a fleet, a member and an upload have measured.
import {
  RECENT_DAY_COUNT,
  type FleetSurvey,
  type FleetTotals,
  type MemberActivity,
} from '@wavetrail/shared';
import { parseISO } from 'date-fns';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatDate, formatDateTime } from '../../helpers/formatTime';

export function describeRecentTotals({
  readingCount,
  newHeatCellCount,
  newReadingCount,
}: FleetTotals): string {
  if (readingCount === 0) {
    return 'The first upload starts the heatmap';
  }
  return newReadingCount === 0
    ? `Nothing new in the last ${RECENT_DAY_COUNT} days`
    : `${formatCount(newHeatCellCount, 'new square')} and ${formatCount(newReadingCount, 'reading')} in the last ${RECENT_DAY_COUNT}\u00A0days`;
}

export function describeActivity({
  uploadCount,
  readingCount,
  lastUploadDate,
}: MemberActivity): string {
  if (lastUploadDate === null) {
    return 'No uploads';
  }
  const totals = joinDetails(
    formatCount(uploadCount, 'upload'),
    formatCount(readingCount, 'reading')
  );
  return `${totals}\nLast upload ${formatDate(parseISO(lastUploadDate).getTime())}`;
}

/** Returns when the survey was measured, and its size. */
export function describeUpload({
  startedAt,
  readingCount,
}: FleetSurvey): string {
  return joinDetails(
    formatDateTime(Date.parse(startedAt)),
    formatCount(readingCount, 'reading')
  );
}

export function formatUploadSubtitle(
  upload: FleetSurvey,
  uploaderName: string
): string {
  return `${uploaderName}\n${describeUpload(upload)}`;
}
