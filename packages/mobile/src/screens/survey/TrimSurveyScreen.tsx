// Trim: cuts the start or the end off a saved survey, after a confirmation.
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { TrimEditor } from '../../components/archive/TrimEditor';
import { QueryFallback } from '../../components/common/QueryFallback';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/common/useAction';
import type { TimeRange } from '../../models/timeRange';
import type { StackScreenProps } from '../../navigation/routes';
import { createTrimConfirmation } from '../../services/archive/trimConfirmation';
import { countCutMeasurements } from '../../services/archive/trimming';

export function TrimSurveyScreen({
  navigation,
  route,
}: StackScreenProps<'TrimSurvey'>): ReactElement {
  const { survey } = route.params;
  const { database, platform, surveyArchive, surveyReader } = useServices();
  const showToast = useToast();
  // It is loaded once, so that a growing background log does not move the ends.
  const query = useQuery({
    queryKey: ['trimAnalysis', survey.id],
    queryFn: () => surveyReader.loadAnalysis(survey, null),
    staleTime: Infinity,
  });
  const trim = useAction(async (keptRange: TimeRange) => {
    const counts = await countCutMeasurements(database, survey.id, keptRange);
    if (
      await platform.showConfirmation(createTrimConfirmation(survey, counts))
    ) {
      await surveyArchive.trimSurvey(survey.id, keptRange);
      showToast({ tone: 'success', text: 'Survey trimmed.' });
      if (navigation.isFocused()) {
        // Survey Detail opens anew, so that its map fits the remaining path.
        navigation.pop(2);
        navigation.push('SurveyDetail', { surveyId: survey.id });
      }
    }
  });
  return query.data?.bounds ? (
    <TrimEditor analysis={query.data} bounds={query.data.bounds} trim={trim} />
  ) : (
    <QueryFallback query={query} errorTitle="The survey didn’t open" />
  );
}
