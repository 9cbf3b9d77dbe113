// What the expanded Survey Detail sheet shows, by signal type.
import { getPrimaryMetric } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { formatNumber } from '../../helpers/formatNumber';
import { formatTimer } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { NumberedPointMeasurement } from '../../hooks/pointMeasurement/usePointMeasurements';
import { isScanType, type TransmitterIdentity } from '../../models/reading';
import type { SurveyPoint } from '../../models/series';
import {
  getRecordedSignalType,
  getSurveyDurationMs,
  type Survey,
} from '../../models/survey';
import type { SurveyAnalysis } from '../../services/analysis/analyzeSurvey';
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
import { SurveyFactsSection } from './SurveyFactsSection';

export interface SurveySectionsProps {
  survey: Survey;
  analysis: SurveyAnalysis;
  pointMeasurements: NumberedPointMeasurement[];
  followedTransmitter: TransmitterIdentity | null;
  onFollow(transmitter: TransmitterIdentity | null): void;
  /** Moves the map to `points` and the replay to the first of them. */
  onShowPoints?(points: SurveyPoint[]): void;
}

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
      <SurveyFactsSection survey={survey} />
      <MetricGlossary signalType={signalType} />
    </>
  );
}
