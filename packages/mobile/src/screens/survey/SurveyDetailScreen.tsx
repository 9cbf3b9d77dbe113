// Survey Detail: a saved survey's path, replay, statistics and actions.
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { Metric } from '@wavetrail/shared';
import { useEffect, useState, type ReactElement } from 'react';

import { PointMeasurementLayout } from '../../components/analysis/PointMeasurementLayout';
import { SurveyReplayLayout } from '../../components/analysis/SurveyReplayLayout';
import { SurveyToolbar } from '../../components/analysis/SurveyToolbar';
import { QueryFallback } from '../../components/common/QueryFallback';
import { useServices } from '../../context/ServicesContext';
import { UserFacingError } from '../../helpers/errors';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { TransmitterIdentity } from '../../models/reading';
import type { StackScreenProps } from '../../navigation/routes';

export function SurveyDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SurveyDetail'>): ReactElement {
  const { surveyId } = route.params;
  const { surveyArchive, surveyReader } = useServices();
  const [metric, setMetric] = useState<Metric | null>(null);
  const [followedTransmitter, setFollowedTransmitter] =
    useState<TransmitterIdentity | null>(null);
  const transmitterId = followedTransmitter?.transmitterId ?? null;

  const surveyQuery = useDataQuery(
    ['survey', surveyId],
    async () => {
      const storedSurvey = await surveyArchive.findSurvey(surveyId);
      if (!storedSurvey) {
        throw new UserFacingError(
          'It has been deleted. Go back and choose another.'
        );
      }
      return storedSurvey;
    },
    'surveysChanged'
  );
  const survey = surveyQuery.data;
  const {
    query: pointQuery,
    pointMeasurements,
    markers,
  } = usePointMeasurements(surveyId);
  const analysisQuery = useQuery({
    queryKey: ['surveyAnalysis', surveyId, metric, transmitterId],
    queryFn: survey
      ? () => surveyReader.loadAnalysis(survey, metric, transmitterId)
      : skipToken,
    placeholderData: keepPreviousData,
    // Comparing tens of thousands of points costs more than it saves.
    structuralSharing: false,
  });
  const analysis = analysisQuery.data;

  useEffect(() => {
    if (survey) {
      navigation.setOptions({ title: survey.name });
    }
  }, [navigation, survey]);

  function renderContent(): ReactElement {
    if (!survey || !analysis || !pointQuery.data) {
      const failedQuery = [surveyQuery, pointQuery].find(query => query.error);
      return (
        <QueryFallback
          query={failedQuery ?? analysisQuery}
          errorTitle="The survey didn’t open"
        />
      );
    }
    const layoutProps = {
      survey,
      analysis,
      pointMeasurements,
      markers,
      followedTransmitter,
      onFollow: setFollowedTransmitter,
    };
    return analysis.bounds ? (
      <SurveyReplayLayout
        {...layoutProps}
        bounds={analysis.bounds}
        onMetricChange={setMetric}
      />
    ) : (
      <PointMeasurementLayout {...layoutProps} />
    );
  }

  return (
    <>
      {renderContent()}
      {survey && <SurveyToolbar survey={survey} />}
    </>
  );
}
