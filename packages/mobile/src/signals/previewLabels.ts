// Words a survey's result, and its carrier or network, for one line of a list.
import { formatShare, joinDetails } from '../helpers/formatNumber';
import { getPrimaryMetricOfSurvey } from '../models/survey';
import type {
  ListedSurvey,
  PreviewResult,
  SurveySources,
} from '../models/surveyPreview';
import type { CarrierNameGetter } from './cellular/carrierName';
import {
  formatCoverageShare,
  getVerdictLabel,
} from './evaluation/evaluationSentence';
import { formatLightingCheck } from './evaluation/targetLabels';
import type { UnitFormatter } from './unitFormatter';

/** A survey that is not judged shows `medianValue` instead. */
export function describePreviewResult(
  result: PreviewResult,
  medianValue: number | null,
  survey: ListedSurvey,
  formatter: UnitFormatter
): string {
  const { target, verdict, coverageShare, unmeasuredShare, lightingCheck } =
    result;
  if (result.verdictReason === 'unmeasured' && unmeasuredShare !== null) {
    return joinDetails(
      getVerdictLabel(result),
      `${formatShare(unmeasuredShare)} not measured`
    );
  }
  const metric = getPrimaryMetricOfSurvey(survey);
  const shareText =
    target?.kind !== 'lighting' &&
    coverageShare !== null &&
    formatCoverageShare(coverageShare, target);
  if (verdict) {
    return joinDetails(
      getVerdictLabel(result),
      shareText,
      lightingCheck &&
        `${lightingCheck.quantity} ${formatLightingCheck(lightingCheck, formatter).actual}`
    );
  }
  if (shareText) {
    return `${shareText} on target`;
  }
  return medianValue === null
    ? 'No result'
    : `Median ${formatter.formatQuantity(metric, medianValue)}`;
}

export function describeSurveySource(
  { carriers, network }: SurveySources,
  { followedName }: ListedSurvey,
  simSlot: number,
  getCarrierName: CarrierNameGetter
): string {
  if (followedName) {
    return followedName;
  }
  if (network) {
    return network.share === 1 ? network.name : `${network.name} and others`;
  }
  const names = carriers
    .filter(carrier => carrier.simSlot === simSlot)
    .map(getCarrierName);
  return [...new Set(names)].join(', ');
}
