// The live transmitters, statistics, point measurements and radio details.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import { isScanType } from '../../models/reading';
import { CellDetailSection } from '../cellular/CellDetailSection';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';
import { PointMeasurementList } from '../pointMeasurement/PointMeasurementList';
import { LiveTransmitterSection } from '../scan/LiveTransmitterSection';
import { MetricGlossary } from '../signal/MetricGlossary';
import type { LiveView } from './LiveView';

export function LiveDetails({
  survey,
  signalType,
  metric,
  scale,
}: LiveView): ReactElement {
  const { formatValue } = useFormatter();
  const { statistics, measurement, followedTransmitter } = useVisibleState(
    useServices().liveSurveyStore
  );
  const { pointMeasurements } = usePointMeasurements(survey.id);
  const limitPrefix = statistics?.isSaturated ? '≥' : '';
  return (
    <>
      {isScanType(signalType) && (
        <LiveTransmitterSection scanType={signalType} />
      )}
      <StatisticTiles
        statistics={[
          { label: 'Min', value: formatValue(metric, statistics?.min ?? null) },
          {
            label: 'Mean',
            value: limitPrefix + formatValue(metric, statistics?.mean ?? null),
          },
          {
            label: 'Max',
            value: limitPrefix + formatValue(metric, statistics?.max ?? null),
          },
        ]}
      />
      {pointMeasurements.length > 0 && (
        <Section title="Spots">
          <PointMeasurementList
            surveyId={survey.id}
            pointMeasurements={[...pointMeasurements].reverse()}
            scale={scale}
            followedTransmitterId={followedTransmitter?.transmitterId}
          />
        </Section>
      )}
      {measurement?.type === 'cellular' && (
        <CellDetailSection cellDetail={measurement.cellDetail} />
      )}
      <MetricGlossary signalType={signalType} />
    </>
  );
}
