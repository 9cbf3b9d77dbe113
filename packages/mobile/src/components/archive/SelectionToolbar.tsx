// The actions on the surveys that are selected in the archive.
import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';

import { useToast } from '../../context/ToastContext';
import { useSurveyActions } from '../../hooks/archive/useSurveyActions';
import type { ListedSurvey } from '../../models/surveyPreview';
import {
  createSelectors,
  validateSelection,
} from '../../services/comparison/comparableSurveys';
import { BottomBar } from '../common/BottomBar';
import { ExportToolbar } from '../export/ExportToolbar';

interface SelectionToolbarProps {
  surveys: ListedSurvey[];
  onDelete(): void;
}

export function SelectionToolbar({
  surveys,
  onDelete,
}: SelectionToolbarProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const surveyIds = surveys.map(({ id }) => id);
  const { shareMenu, deleteAction, transfer } = useSurveyActions(
    surveyIds,
    onDelete,
    surveys.every(({ floorPlanName }) => floorPlanName !== null)
  );

  function openComparison(): void {
    const errorMessage = validateSelection(surveys);
    if (errorMessage) {
      showToast({ tone: 'error', text: errorMessage });
    } else {
      navigation.navigate('Comparison', {
        selectors: createSelectors(surveys),
      });
    }
  }

  const compareAction = {
    label: 'Compare',
    icon: GitCompareArrows,
    onPress: openComparison,
  };
  return (
    <BottomBar isAboveTabBar>
      <ExportToolbar
        transfer={transfer}
        actions={[compareAction, shareMenu, deleteAction].map(action => ({
          ...action,
          isDisabled: surveyIds.length === 0,
        }))}
      />
    </BottomBar>
  );
}
