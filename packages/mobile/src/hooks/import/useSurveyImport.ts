// Picks files and imports them.
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../helpers/errors';
import type { ImportResult } from '../../services/import/ImportResult';
import { useAction } from '../common/useAction';
import { useTransfer, type Transfer } from '../common/useTransfer';

type ImportOutcome =
  | { status: 'imported'; result: ImportResult }
  | { status: 'failed'; message: string };

export interface SurveyImport {
  transfer: Transfer;
  outcome: ImportOutcome | null;
  startImport(): void;
  dismissOutcome(): void;
}

export function useSurveyImport(): SurveyImport {
  const { platform, surveyImporter } = useServices();
  const transfer = useTransfer();
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  const importAction = useAction(async () => {
    const files = await platform.fileStorage.pickFiles();
    if (files.length === 0) {
      return;
    }
    try {
      await transfer.runTransfer(async options => {
        const result = await surveyImporter.importFiles(files, options);
        setOutcome({ status: 'imported', result });
      });
    } catch (error) {
      setOutcome({ status: 'failed', message: getErrorMessage(error) });
    }
  });

  return {
    transfer,
    outcome,
    startImport: importAction.run,
    dismissOutcome: () => setOutcome(null),
  };
}
