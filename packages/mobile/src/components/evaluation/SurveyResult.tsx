// What Survey Detail opens with: the result, or the offer to set a target.
import type { ReactElement } from 'react';

import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ResultCard } from './ResultCard';
import { RouteTargetPanel } from './RouteTargetPanel';

export function SurveyResult({
  survey,
  evaluation,
}: Pick<SurveySectionsProps, 'survey' | 'evaluation'>): ReactElement {
  const getCarrierName = useCarrierName();
  const carrierNames = new Set(evaluation.carriers.map(getCarrierName));
  return evaluation.verdictReason === 'noTarget' ? (
    <RouteTargetPanel survey={survey} />
  ) : (
    <ResultCard
      survey={survey}
      evaluation={evaluation}
      carrierName={[...carrierNames].join(', ')}
    />
  );
}
