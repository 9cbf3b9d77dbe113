// What the expanded Survey Detail sheet shows, by signal type.
import type { ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import { formatTimer } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import {
  getRecordedSignalType,
  getSurveyDurationMs,
} from '../../models/survey';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';
import { ResultSections } from '../evaluation/ResultSections';
import { MetricGlossary } from '../signal/MetricGlossary';
import { SIGNAL_VIEWS } from '../signalViews';
import { SurveyMetadataSection } from './SurveyMetadataSection';
import type { SurveySectionsProps } from './SurveySectionsProps';

export function SurveySections(props: SurveySectionsProps): ReactElement {
  const { survey, analysis } = props;
  const { formatDistance } = useFormatter();
  const signalType = getRecordedSignalType(survey.signalType);
  const { SurveyValueSections, SurveySourceSections } =
    SIGNAL_VIEWS[signalType];
  const hasReadings = analysis.readingCount > 0;
  return (
    <>
      {survey.note !== '' && (
        <Section title="Note">
          <AppText selectable>{survey.note}</AppText>
        </Section>
      )}
      <ResultSections {...props} />
      {hasReadings && (
        <StatisticTiles
          statistics={[
            {
              label: 'Duration',
              value: formatTimer(getSurveyDurationMs(survey)),
            },
            { label: 'Distance', value: formatDistance(analysis.distanceM) },
            { label: 'Readings', value: formatNumber(analysis.readingCount) },
          ]}
        />
      )}
      <SurveyValueSections {...props} />
      {hasReadings && SurveySourceSections && (
        <SurveySourceSections {...props} />
      )}
      <SurveyMetadataSection survey={survey} />
      {survey.importNotes.length > 0 && (
        <Section title="Import notes" note={survey.importNotes.join('\n')} />
      )}
      <MetricGlossary signalType={signalType} />
    </>
  );
}
