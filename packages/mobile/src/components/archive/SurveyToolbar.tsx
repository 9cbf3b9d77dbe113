// The actions on one saved survey: a row of frequent ones, and a menu of the rest.
import { useNavigation } from '@react-navigation/native';
import { surveyNameSchema } from '@wavetrail/shared';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useSurveyActions } from '../../hooks/archive/useSurveyActions';
import type { ToolbarAction } from '../../hooks/common/ToolbarAction';
import { useShowOnMap } from '../../hooks/heatmap/useShowOnMap';
import { useFleetUpload } from '../../hooks/upload/useFleetUpload';
import { getRecordedSignalType, type Survey } from '../../models/survey';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { createSelectors } from '../../services/comparison/comparableSurveys';
import { describeUploadStatus } from '../../services/upload/uploadStatus';
import { BottomBar } from '../common/BottomBar';
import { Notice } from '../common/Notice';
import { SurveyPicker } from '../comparison/SurveyPicker';
import { ExportToolbar } from '../export/ExportToolbar';
import { RenameSheet } from '../form/RenameSheet';
import { NoteSheet } from './NoteSheet';

interface SurveyToolbarProps {
  survey: Survey;
  /** Undefined while it loads. */
  analysis: SurveyAnalysis | undefined;
  simCount: number;
}

export function SurveyToolbar({
  survey,
  analysis,
  simCount,
}: SurveyToolbarProps): ReactElement {
  const { fleetStore, surveyArchive, uploadQueueStore } = useServices();
  const navigation = useNavigation();
  const fleet = useStore(fleetStore, state => state.fleet);
  const queuedUpload = useStore(uploadQueueStore, state =>
    state.items.find(item => item.surveyId === survey.id)
  );
  const showOnMap = useShowOnMap();
  const upload = useFleetUpload(survey);
  const { shareMenu, deleteAction, transfer } = useSurveyActions(
    [survey.id],
    navigation.goBack,
    survey.floorPlan !== null
  );
  const [editedField, setEditedField] = useState<'name' | 'note' | null>(null);
  const [isPickingSurvey, setIsPickingSurvey] = useState(false);
  const closeSheet = (): void => setEditedField(null);

  const rowActions: ToolbarAction[] = [];
  if (analysis?.bounds) {
    const { bounds: area, daylightPeriod } = analysis;
    const signalType = getRecordedSignalType(survey.signalType);
    rowActions.push({
      label: 'Show on map',
      icon: MapIcon,
      onPress: () =>
        showOnMap({ layer: 'personal', signalType, area, daylightPeriod }),
    });
  }
  if (survey.floorPlan) {
    rowActions.push({
      label: 'Measure again',
      icon: RotateCw,
      onPress: () =>
        navigation.navigate('StartSurvey', {
          signalType: getRecordedSignalType(survey.signalType),
          floorPlan: survey.floorPlan,
          repeatedSurvey: survey,
        }),
    });
  } else if (fleet) {
    rowActions.push({
      label: 'Upload to fleet',
      icon: CloudUpload,
      isPending: upload.isPending,
      onPress: () => upload.run(fleet.name),
    });
  }
  rowActions.push({
    label: 'Compare',
    icon: GitCompareArrows,
    onPress: () => setIsPickingSurvey(true),
  });
  const menuActions: ToolbarAction[] = [
    { label: 'Rename', icon: Pencil, onPress: () => setEditedField('name') },
    {
      label: survey.note === '' ? 'Add note' : 'Edit note',
      icon: NotebookPen,
      onPress: () => setEditedField('note'),
    },
    {
      label: 'Trim start or end',
      icon: Scissors,
      isDisabled: survey.readingCount < 2,
      onPress: () => navigation.navigate('TrimSurvey', { survey }),
    },
    deleteAction,
  ];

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
          ...rowActions,
          shareMenu,
          { label: 'More', icon: Ellipsis, actions: menuActions },
        ]}
      />
      {editedField === 'name' && (
        <RenameSheet
          title="Rename survey"
          name={survey.name}
          nameSchema={surveyNameSchema}
          onSave={name => surveyArchive.editSurvey(survey.id, { name })}
          onClose={closeSheet}
        />
      )}
      {editedField === 'note' && (
        <NoteSheet survey={survey} onClose={closeSheet} />
      )}
      {isPickingSurvey && (
        <SurveyPicker
          surveys={[{ ...survey, hasUnusedSim: simCount > 1 }]}
          onSelect={other =>
            navigation.navigate('Comparison', {
              selectors: createSelectors([other, survey]),
            })
          }
          onClose={() => setIsPickingSurvey(false)}
        />
      )}
    </BottomBar>
  );
}
