// Shows a running import, and then its result or its error.
import type { ReactElement } from 'react';

import { formatShare } from '../../helpers/formatNumber';
import type { SurveyImport } from '../../hooks/import/useSurveyImport';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ModalSheet } from '../common/ModalSheet';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { ImportSummary } from './ImportSummary';

interface ImportSheetProps {
  surveyImport: SurveyImport;
  /** The surveys that Archive's filters or search leave out. */
  hiddenSurveyIds: Set<string>;
  onClearFilters(): void;
}

export function ImportSheet({
  surveyImport: { transfer, outcome, dismissOutcome },
  hiddenSurveyIds,
  onClearFilters,
}: ImportSheetProps): ReactElement | null {
  if (outcome?.status === 'imported') {
    return (
      <ModalSheet title="Import finished" onClose={dismissOutcome}>
        <ImportSummary
          result={outcome.result}
          hiddenSurveyIds={hiddenSurveyIds}
          onClearFilters={onClearFilters}
          onClose={dismissOutcome}
        />
      </ModalSheet>
    );
  }
  if (outcome) {
    return (
      <ModalSheet title="Nothing was imported" onClose={dismissOutcome}>
        <Notice tone="error" message={outcome.message} />
        <Button label="Done" onPress={dismissOutcome} />
      </ModalSheet>
    );
  }
  if (transfer.fraction === null) {
    return null;
  }
  return (
    <ModalSheet title="Importing">
      <ProgressBar fraction={transfer.fraction} />
      <AppText
        role="progressbar"
        color="secondaryText"
        isNumeric
      >{`${formatShare(transfer.fraction)} done`}</AppText>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={transfer.cancelTransfer}
      />
    </ModalSheet>
  );
}
