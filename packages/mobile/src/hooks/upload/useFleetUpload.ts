// Queues a survey for the fleet, after saying what will be shared.
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { UserFacingError } from '../../helpers/errors';
import type { Survey } from '../../models/survey';
import { createUploadConfirmation } from '../../services/upload/uploadConfirmation';
import { useAction, type Action } from '../common/useAction';

export function useFleetUpload(survey: Survey): Action<[fleetName: string]> {
  const { platform, fleetUploadService, uploadQueue } = useServices();
  const showToast = useToast();
  return useAction(async fleetName => {
    const preview = await fleetUploadService.previewUpload(survey.id);
    const hasSharedReadings = preview.sharedReadingCount > 0;
    const surveyIds = new Set(preview.affectedUploads.map(({ id }) => id));
    if (hasSharedReadings) {
      surveyIds.add(survey.id);
    }
    if (surveyIds.size === 0) {
      throw new UserFacingError(
        'There is nothing to upload. Spots, stale readings and readings in private areas are not shared.'
      );
    }
    const confirmation = createUploadConfirmation(survey, fleetName, preview);
    if (await platform.showConfirmation(confirmation)) {
      for (const surveyId of surveyIds) {
        await uploadQueue.enqueueUpload(surveyId);
      }
      showToast({
        tone: 'success',
        text: `${hasSharedReadings ? 'Upload' : 'Withdrawal'} queued. Follow it in Fleet.`,
      });
    }
  });
}
