// The actions on the surveys that are selected in the archive.
import type { ReactElement } from 'react';

import { useSurveyActions } from '../../hooks/useSurveyActions';
import { BottomBar } from '../common/BottomBar';
import { Toolbar } from '../common/Toolbar';
import { TransferSheet } from './TransferSheet';

interface SelectionToolbarProps {
  surveyIds: string[];
  onDelete(): void;
}

export function SelectionToolbar({
  surveyIds,
  onDelete,
}: SelectionToolbarProps): ReactElement {
  const { exportActions, deleteAction, transfer } = useSurveyActions(
    surveyIds,
    onDelete
  );
  return (
    <BottomBar isAboveTabBar>
      <Toolbar
        actions={[...exportActions, deleteAction].map(action => ({
          ...action,
          isDisabled: surveyIds.length === 0,
        }))}
      />
      {transfer.fraction !== null && (
        <TransferSheet title="Exporting" transfer={transfer} />
      )}
    </BottomBar>
  );
}
