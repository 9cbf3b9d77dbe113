// Survey Detail: a saved survey's path, replay, statistics and actions.
import type { Metric } from '@wavetrail/shared';
import { useEffect, useState, type ReactElement } from 'react';

import { PointMeasurementLayout } from '../../components/analysis/PointMeasurementLayout';
import { SurveyReplayLayout } from '../../components/analysis/SurveyReplayLayout';
import { SurveyToolbar } from '../../components/archive/SurveyToolbar';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SavedPlanSurvey } from '../../components/floorPlan/SavedPlanSurvey';
import { useServices } from '../../context/ServicesContext';
import { UserFacingError } from '../../helpers/errors';
import { useSurveyAnalysis } from '../../hooks/analysis/useSurveyAnalysis';
import { useAction } from '../../hooks/common/useAction';
import { useDataQuery } from '../../hooks/common/useDataQuery';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import type { FollowedSource } from '../../models/followedSource';
import { isIndoorSurvey } from '../../models/survey';
import type { StackScreenProps } from '../../navigation/routes';

export function SurveyDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SurveyDetail'>): ReactElement {
  const { surveyId, timeMs, isJustSaved } = route.params;
  const { surveyArchive } = useServices();
  const [metric, setMetric] = useState<Metric | null>(null);
  const [selectedSimSlot, setSelectedSimSlot] = useState<number>();
  const following = useAction((followedSource: FollowedSource | null) =>
    surveyArchive.editSurvey(surveyId, { followedSource })
  );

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
  const analysisQuery = useSurveyAnalysis(
    surveyId,
    survey,
    metric,
    selectedSimSlot
  );
  const { analysis, evaluations = [] } = analysisQuery.data ?? {};
  // Everything switches SIM together, when that SIM's analysis has loaded.
  const simSlot = analysis?.sims.length ? analysis.simSlot : selectedSimSlot;
  const {
    query: pointQuery,
    pointMeasurements,
    markers,
  } = usePointMeasurements(surveyId, simSlot);
  const evaluation =
    evaluations.find(candidate => candidate.simSlot === simSlot) ??
    evaluations.at(0);

  useEffect(() => {
    if (survey) {
      navigation.setOptions({ title: survey.name });
    }
  }, [navigation, survey]);

  function renderContent(): ReactElement {
    if (!survey || !analysis || !evaluation) {
      const failedQuery = [surveyQuery, pointQuery].find(query => query.error);
      return (
        <QueryFallback
          query={failedQuery ?? analysisQuery}
          errorTitle="The survey didn’t open"
        />
      );
    }
    if (isIndoorSurvey(survey) && pointQuery.data) {
      return (
        <SavedPlanSurvey
          survey={survey}
          evaluation={evaluation}
          pointMeasurements={pointMeasurements}
          allSimMeasurements={pointQuery.data}
          onSimChange={setSelectedSimSlot}
          onFollow={following.run}
        />
      );
    }
    const layoutProps = {
      survey,
      analysis,
      pointMeasurements,
      markers,
      evaluation,
      onFollow: following.run,
      onSelectSim: setSelectedSimSlot,
    };
    return analysis.bounds ? (
      <SurveyReplayLayout
        {...layoutProps}
        bounds={analysis.bounds}
        focusTimeMs={timeMs}
        onMetricChange={setMetric}
      />
    ) : (
      <PointMeasurementLayout {...layoutProps} />
    );
  }

  return (
    <>
      {renderContent()}
      {/* The toolbar appears where Stop & Save was. */}
      <DoubleTapGuard tapCount={isJustSaved ? 1 : 0}>
        {survey && (
          <SurveyToolbar
            survey={survey}
            analysis={analysis}
            simCount={evaluations.length}
          />
        )}
      </DoubleTapGuard>
    </>
  );
}
