// Shows a running import, and then its result or the reason for its refusal.
import type { ReactElement } from 'react';

import type { SurveyImport } from '../../hooks/useSurveyImport';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ImportSummary } from './ImportSummary';
import { TransferSheet } from './TransferSheet';

interface ImportSheetProps {
  surveyImport: SurveyImport;
}

const OUTCOME_TITLES = {
  imported: 'Import finished',
  failed: 'Nothing was imported',
};

export function ImportSheet({
  surveyImport: { transfer, outcome, dismissOutcome },
}: ImportSheetProps): ReactElement | null {
  if (transfer.fraction === null && !outcome) {
    return null;
  }
  return (
    <TransferSheet
      title={outcome ? OUTCOME_TITLES[outcome.status] : 'Importing'}
      transfer={transfer}
      onClose={dismissOutcome}
    >
      {outcome?.status === 'imported' && (
        <ImportSummary result={outcome.result} />
      )}
      {outcome?.status === 'failed' && (
        <Notice tone="error" message={outcome.message} />
      )}
      <Button label="Done" onPress={dismissOutcome} />
    </TransferSheet>
  );
}
