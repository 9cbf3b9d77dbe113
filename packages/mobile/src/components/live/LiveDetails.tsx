// What the expanded Live Survey sheet adds: spots and radio details.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { usePointMeasurements } from '../../hooks/usePointMeasurements';
import { CellDetailSection } from '../cellular/CellDetailSection';
import { Section } from '../common/Section';
import { LiveTransmitterSection } from '../scan/LiveTransmitterSection';
import { MetricGlossary } from '../signal/MetricGlossary';
import { PointMeasurementList } from '../survey/PointMeasurementList';
import type { LiveView } from './LiveView';

export function LiveDetails({
  survey,
  signalType,
  scale,
}: LiveView): ReactElement {
  const { measurement, followedTransmitter } = useStore(
    useServices().liveSurveyStore
  );
  const { pointMeasurements = [] } = usePointMeasurements(survey.id);
  return (
    <>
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
      {(signalType === 'wifi' || signalType === 'ble') && (
        <LiveTransmitterSection scanType={signalType} />
      )}
      <MetricGlossary signalType={signalType} />
    </>
  );
}
