// The statistics and point measurements of a survey, with `children` between.
import { getPrimaryMetric } from '@wavetrail/shared';
import type { PropsWithChildren, ReactElement } from 'react';

import { getRecordedSignalType } from '../../models/survey';
import { getValueScale } from '../../signals/signalDefinitions';
import { Section } from '../common/Section';
import { PointMeasurementList } from '../pointMeasurement/PointMeasurementList';
import { DistributionSection } from './DistributionSection';
import type { SurveySectionsProps } from './SurveySectionsProps';

export function ValueSections({
  survey,
  analysis,
  pointMeasurements,
  followedTransmitter,
  children,
}: PropsWithChildren<SurveySectionsProps>): ReactElement {
  const signalType = getRecordedSignalType(survey.signalType);
  return (
    <>
      {analysis.readingCount > 0 && <DistributionSection analysis={analysis} />}
      {children}
      {pointMeasurements.length > 0 && (
        <Section title="Spots">
          <PointMeasurementList
            surveyId={survey.id}
            pointMeasurements={pointMeasurements}
            scale={getValueScale(getPrimaryMetric(signalType))}
            followedTransmitterId={followedTransmitter?.transmitterId}
          />
        </Section>
      )}
    </>
  );
}
