// The archive's selection mode, which Android's back button ends.
import { useCallback, useMemo, useState } from 'react';

import type { ListedSurvey } from '../../models/surveyPreview';
import { useBackButton } from '../common/useBackButton';

interface SurveySelection {
  /** Null outside selection mode. It holds only ids of listed surveys. */
  selectedIds: string[] | null;
  setSelectedIds(surveyIds: string[]): void;
  toggleSelection(surveyId: string): void;
  endSelection(): void;
}

export function useSurveySelection(
  listedSurveys: ListedSurvey[]
): SurveySelection {
  const [storedIds, setStoredIds] = useState<string[] | null>(null);
  const selectedIds = useMemo(() => {
    const listedIds = new Set(listedSurveys.map(survey => survey.id));
    return storedIds && storedIds.filter(id => listedIds.has(id));
  }, [listedSurveys, storedIds]);

  const toggleSelection = useCallback((surveyId: string) => {
    setStoredIds(ids =>
      ids?.includes(surveyId)
        ? ids.filter(id => id !== surveyId)
        : [...(ids ?? []), surveyId]
    );
  }, []);
  const endSelection = useCallback(() => setStoredIds(null), []);
  useBackButton(selectedIds !== null, endSelection);

  return {
    selectedIds,
    setSelectedIds: setStoredIds,
    toggleSelection,
    endSelection,
  };
}
