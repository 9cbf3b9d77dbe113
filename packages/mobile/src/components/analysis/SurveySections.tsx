// What the expanded Survey Detail sheet shows, by signal type.
import { getPrimaryMetric } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import { formatTimer } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import { isScanType } from '../../models/reading';
import {
  getRecordedSignalType,
  getSurveyDurationMs,
} from '../../models/survey';
import { getValueScale } from '../../signals/valueClasses';
import { CellularSections } from '../cellular/CellularSections';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';
import { LightSections } from '../light/LightSections';
import { PointMeasurementList } from '../pointMeasurement/PointMeasurementList';
import { ScanSections } from '../scan/ScanSections';
import { MetricGlossary } from '../signal/MetricGlossary';
import { SoundSection } from '../sound/SoundSection';
import { DistributionSection } from './DistributionSection';
import { SurveyMetadataSection } from './SurveyMetadataSection';
import type { SurveySectionsProps } from './SurveySectionsProps';

export function SurveySections(props: SurveySectionsProps): ReactElement {
  const { survey, analysis, pointMeasurements, followedTransmitter } = props;
  const { formatDistance } = useFormatter();
  const signalType = getRecordedSignalType(survey.signalType);
  const hasPoints = analysis.points.length > 0;
  return (
    <>
      {hasPoints && (
        <StatisticTiles
          statistics={[
            {
              label: 'Duration',
              value: formatTimer(getSurveyDurationMs(survey)),
            },
            { label: 'Distance', value: formatDistance(analysis.distanceM) },
            { label: 'Readings', value: formatNumber(analysis.points.length) },
          ]}
        />
      )}
      {signalType === 'light' ? (
        <LightSections {...props} />
      ) : (
        hasPoints && <DistributionSection analysis={analysis} />
      )}
      {signalType === 'sound' && analysis.distribution && (
        <SoundSection distribution={analysis.distribution} />
      )}
      {signalType !== 'light' && pointMeasurements.length > 0 && (
        <Section title="Spots">
          <PointMeasurementList
            surveyId={survey.id}
            pointMeasurements={pointMeasurements}
            scale={getValueScale(getPrimaryMetric(signalType))}
            followedTransmitterId={followedTransmitter?.transmitterId}
          />
        </Section>
      )}
      {hasPoints && signalType === 'cellular' && (
        <CellularSections {...props} />
      )}
      {hasPoints && isScanType(signalType) && (
        <ScanSections {...props} scanType={signalType} />
      )}
      <SurveyMetadataSection survey={survey} />
      <MetricGlossary signalType={signalType} />
    </>
  );
}
