// The actions on the surveys that are selected in the archive.
import type { ReactElement } from 'react';

import { useSurveyActions } from '../../hooks/archive/useSurveyActions';
import { BottomBar } from '../common/BottomBar';
import { ExportToolbar } from '../export/ExportToolbar';

interface SelectionToolbarProps {
  surveyIds: string[];
  onDelete(): void;
}

export function SelectionToolbar({
  surveyIds,
  onDelete,
}: SelectionToolbarProps): ReactElement {
  const { shareMenu, deleteAction, transfer } = useSurveyActions(
    surveyIds,
    onDelete
  );
  return (
    <BottomBar isAboveTabBar>
      <ExportToolbar
        transfer={transfer}
        actions={[shareMenu, deleteAction].map(action => ({
          ...action,
          isDisabled: surveyIds.length === 0,
        }))}
      />
    </BottomBar>
  );
}
