// Words a survey's result, and its carrier or network, for one line of a list.
import { joinDetails } from '../helpers/formatNumber';
import { getPrimaryMetricOfSurvey, type Survey } from '../models/survey';
import type { PreviewResult, SurveySources } from '../models/surveyPreview';
import type { CarrierNameGetter } from './cellular/carrierName';
import { formatCoverageShare, VERDICT_LABELS } from './evaluationSentence';
import { getSourceLabel } from './measurementLabels';
import type { UnitFormatter } from './unitFormatter';

/** A survey that is not judged shows `medianValue` instead. */
export function describePreviewResult(
  { target, verdict, coverageShare, meanLux }: PreviewResult,
  medianValue: number | null,
  survey: Survey,
  { formatQuantity }: UnitFormatter
): string {
  const metric = getPrimaryMetricOfSurvey(survey);
  const shareText =
    target?.kind !== 'lighting' &&
    coverageShare !== null &&
    formatCoverageShare(coverageShare, target);
  if (verdict) {
    return joinDetails(
      VERDICT_LABELS[verdict],
      shareText,
      meanLux !== null && `mean ${formatQuantity(metric, meanLux)}`
    );
  }
  if (shareText) {
    return `${shareText} on target`;
  }
  return medianValue === null
    ? 'No result'
    : `Median ${formatQuantity(metric, medianValue)}`;
}

export function describeSurveySource(
  { carriers, network }: SurveySources,
  { followedSource }: Survey,
  simSlot: number,
  getCarrierName: CarrierNameGetter
): string {
  if (followedSource) {
    return getSourceLabel(followedSource);
  }
  if (network) {
    return network.share === 1 ? network.name : `${network.name} and others`;
  }
  const names = carriers
    .filter(carrier => carrier.simSlot === simSlot)
    .map(getCarrierName);
  return [...new Set(names)].join(', ');
}
