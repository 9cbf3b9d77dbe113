// The analysis and results of a saved survey, from one pass over its readings.
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Metric } from '@wavetrail/shared';

import { useServices } from '../../context/ServicesContext';
import type { SurveyEvaluation } from '../../models/evaluation';
import type { Survey } from '../../models/survey';
import type { SurveyAnalysis } from '../../services/analysis/SurveyAnalyzer';
import { usePointMeasurements } from '../pointMeasurement/usePointMeasurements';

interface EvaluatedAnalysis {
  analysis: SurveyAnalysis;
  /** One for each SIM. */
  evaluations: SurveyEvaluation[];
}

/** `survey` is undefined while it loads. See SurveyReader.loadAnalysis for the rest. */
export function useSurveyAnalysis(
  surveyId: string,
  survey: Survey | undefined,
  metric: Metric | null,
  simSlot: number | undefined
): UseQueryResult<EvaluatedAnalysis> {
  const { surveyReader, surveyEvaluator } = useServices();
  const { data: pointMeasurements } = usePointMeasurements(surveyId).query;

  async function analyzeSurvey(
    loadedSurvey: Survey
  ): Promise<EvaluatedAnalysis> {
    const analysis = await surveyReader.loadAnalysis(
      loadedSurvey,
      metric,
      simSlot
    );
    return {
      analysis,
      evaluations: await surveyEvaluator.evaluateAnalysis(
        loadedSurvey,
        analysis
      ),
    };
  }

  return useQuery({
    // Names, notes and labels are left out, because they change no figure.
    queryKey: [
      'surveyAnalysis',
      survey && { ...survey, name: null, note: null },
      pointMeasurements?.map(({ roomName, measurement }) => [
        roomName,
        measurement.t,
      ]),
      metric,
      simSlot,
    ],
    queryFn:
      survey && pointMeasurements ? () => analyzeSurvey(survey) : skipToken,
    placeholderData: keepPreviousData,
    // Comparing tens of thousands of points costs more than it saves.
    structuralSharing: false,
  });
}
