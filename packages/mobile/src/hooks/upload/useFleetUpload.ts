// Queues a survey for the fleet, after saying what will be shared.
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { UserFacingError } from '../../helpers/errors';
import { formatCount } from '../../helpers/formatNumber';
import { getRecordedSignalType, type Survey } from '../../models/survey';
import type { UploadPreview } from '../../services/upload/FleetUploadService';
import { useAction, type Action } from '../common/useAction';

function describeUpload(survey: Survey, preview: UploadPreview): string {
  const isCellular = getRecordedSignalType(survey.signalType) === 'cellular';
  const fields = isCellular
    ? 'values, time, carrier, network type'
    : 'value, time';
  const exclusion =
    preview.excludedReadingCount > 0
      ? ` Your private areas hold back ${formatCount(preview.excludedReadingCount, 'reading')}.`
      : '';
  return `The fleet gets the survey’s name, your name and ${formatCount(preview.sharedReadingCount, 'reading')}, each with its ${fields} and 150 m cell.\n\nExact positions, spots, cell IDs and network names stay on this phone.${exclusion}`;
}

export function useFleetUpload(survey: Survey): Action<[fleetName: string]> {
  const { platform, fleetUploadService, uploadQueue } = useServices();
  const showToast = useToast();
  return useAction(async fleetName => {
    const preview = await fleetUploadService.previewUpload(survey.id);
    if (preview.sharedReadingCount === 0) {
      throw new UserFacingError(
        'There is nothing to upload. Spots, stale readings and readings in private areas are not shared.'
      );
    }
    const isConfirmed = await platform.showConfirmation({
      title: `Upload to ${fleetName}?`,
      message: describeUpload(survey, preview),
      confirmLabel: 'Upload',
    });
    if (isConfirmed) {
      await uploadQueue.enqueueUpload(survey.id);
      showToast({
        tone: 'success',
        text: 'Upload queued. Follow it in Fleet.',
      });
    }
  });
}
