// Tells the user what a trim removes.
import { formatCount } from '../../helpers/formatNumber';
import type { Survey } from '../../models/survey';
import type { Confirmation } from '../../platform/Platform';
import type { CutCounts } from './trimming';

export function createTrimConfirmation(
  survey: Survey,
  { readingCount, pointMeasurementCount }: CutCounts
): Confirmation {
  const pointCountText =
    pointMeasurementCount > 0
      ? ` and ${formatCount(pointMeasurementCount, 'spot')}`
      : '';
  const uploadNote =
    survey.fleetUploadedAt === null
      ? ''
      : ' The fleet keeps the whole survey until you upload it again.';
  return {
    title: `Cut ${formatCount(readingCount, 'reading')}${pointCountText}?`,
    message: `This can’t be undone. What you cut also leaves your heatmap, unless a snapshot or another survey holds it.${uploadNote}`,
    confirmLabel: 'Trim',
    isDestructive: true,
  };
}
