// The result of a listed survey with its carrier or network, a line for each SIM.
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { ListedSurvey, SurveyPreview } from '../../models/surveyPreview';
import {
  describePreviewResult,
  describeSurveySource,
} from '../../signals/previewLabels';
import { AppText } from '../common/AppText';
import { getVerdictStyle } from '../evaluation/verdictStyles';

interface SurveyResultLinesProps {
  survey: ListedSurvey;
  /** Without it, a blank line keeps the row's height. */
  preview: SurveyPreview | null | undefined;
}

export function SurveyResultLines({
  survey,
  preview,
}: SurveyResultLinesProps): ReactElement {
  const formatter = useFormatter();
  const getCarrierName = useCarrierName();
  if (!preview) {
    return <AppText variant="secondary">{'\u00a0'}</AppText>;
  }
  return (
    <>
      {preview.results.map(result => {
        const source = describeSurveySource(
          preview,
          survey,
          result.simSlot,
          getCarrierName
        );
        return (
          <AppText key={result.simSlot} variant="secondary" numberOfLines={2}>
            <AppText
              variant="secondary"
              color={result.verdict ? getVerdictStyle(result).text : 'text'}
            >
              {describePreviewResult(
                result,
                preview.medianValue,
                survey,
                formatter
              )}
            </AppText>
            {source && ` · ${source}`}
          </AppText>
        );
      })}
    </>
  );
}
