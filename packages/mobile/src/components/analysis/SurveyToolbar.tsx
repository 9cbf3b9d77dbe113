// The actions on one saved survey.
import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useSurveyActions } from '../../hooks/archive/useSurveyActions';
import { useFleetUpload } from '../../hooks/upload/useFleetUpload';
import type { Survey } from '../../models/survey';
import { describeUploadStatus } from '../../services/upload/uploadStatus';
import { BottomBar } from '../common/BottomBar';
import { Notice } from '../common/Notice';
import { ExportToolbar } from '../export/ExportToolbar';
import { RenameSheet } from './RenameSheet';

interface SurveyToolbarProps {
  survey: Survey;
}

export function SurveyToolbar({ survey }: SurveyToolbarProps): ReactElement {
  const { fleetStore, uploadQueueStore } = useServices();
  const navigation = useNavigation();
  const fleet = useStore(fleetStore, state => state.fleet);
  const queuedUpload = useStore(uploadQueueStore, state =>
    state.items.find(item => item.surveyId === survey.id)
  );
  const upload = useFleetUpload(survey);
  const { exportActions, deleteAction, transfer } = useSurveyActions(
    [survey.id],
    navigation.goBack
  );
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <BottomBar>
      {queuedUpload && (
        <Notice
          tone={queuedUpload.errorMessage ? 'warning' : 'info'}
          message={describeUploadStatus(queuedUpload)}
        />
      )}
      <ExportToolbar
        transfer={transfer}
        actions={[
          { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
          ...exportActions,
          ...(fleet
            ? [
                {
                  label: 'Upload to fleet',
                  icon: CloudUpload,
                  isPending: upload.isPending,
                  onPress: () => upload.run(fleet.name),
                },
              ]
            : []),
          deleteAction,
        ]}
      />
      {isRenaming && (
        <RenameSheet survey={survey} onClose={() => setIsRenaming(false)} />
      )}
    </BottomBar>
  );
}
