// The live transmitters, statistics, point measurements and radio details.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';
import { PointMeasurementList } from '../pointMeasurement/PointMeasurementList';
import { MetricGlossary } from '../signal/MetricGlossary';
import { SIGNAL_VIEWS } from '../signalViews';
import type { LiveView } from './LiveView';

export function LiveDetails(view: LiveView): ReactElement {
  const { survey, signalType, metric, scale } = view;
  const { LiveList, LiveSourceSection } = SIGNAL_VIEWS[signalType];
  const { formatValue } = useFormatter();
  const { statistics, followedTransmitter } = useVisibleState(
    useServices().liveSurveyStore
  );
  const { pointMeasurements } = usePointMeasurements(survey.id);
  const limitPrefix = statistics?.isSaturated ? '≥' : '';
  return (
    <>
      {LiveList && <LiveList {...view} />}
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
      {LiveSourceSection && <LiveSourceSection {...view} />}
      <MetricGlossary signalType={signalType} />
    </>
  );
}
