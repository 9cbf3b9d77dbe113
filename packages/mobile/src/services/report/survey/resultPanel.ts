// The result that opens a survey's report.
import { capitalizeText } from '../../../helpers/formatText';
import { isPartlyMet } from '../../../models/evaluation';
import { getPrimaryMetricOfSurvey } from '../../../models/survey';
import { listEvaluationNotes } from '../../../signals/evaluation/evaluationNotes';
import { describeEvaluation } from '../../../signals/evaluation/evaluationSentence';
import type { ResultPanel } from '../document/verdicts';
import { describeTarget } from '../methodLabels';
import type { SimReport } from './SimReport';

// For these results, the screens ask for an action that a report's reader cannot take.
const NO_VERDICT_STATEMENTS = {
  noTarget: 'The levels are reported without a verdict.',
  daylight:
    'Street lighting is judged only after dark, so there is no verdict.',
};

export function createResultPanel(
  { survey, evaluation, formatter }: SimReport,
  scopeLabel: string | null
): ResultPanel {
  const { target, verdict, verdictReason } = evaluation;
  const { title, statement } = describeEvaluation(
    evaluation,
    survey,
    formatter
  );
  const panel = {
    verdict: isPartlyMet(evaluation) ? 'incomplete' : verdict,
    scopeLabel,
    title,
    notes: listEvaluationNotes(evaluation, survey, formatter),
  };
  if (verdictReason === 'noTarget' || verdictReason === 'daylight') {
    return {
      ...panel,
      statement: NO_VERDICT_STATEMENTS[verdictReason],
      targetText: null,
    };
  }
  return {
    ...panel,
    statement: `${capitalizeText(statement)}.`,
    targetText: target
      ? describeTarget(target, getPrimaryMetricOfSurvey(survey), formatter)
      : 'Each room has its own',
  };
}
