// The evidence under a survey's result: path segments, target and rooms.
import type { ReactElement } from 'react';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { PathSegmentList } from '../../models/evaluation';
import { getPrimaryMetricOfSurvey } from '../../models/survey';
import { getValueScale } from '../../signals/signalDefinitions';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { PathSegmentSection } from './PathSegmentSection';
import { RoomSection } from './RoomSection';
import { RouteTargetPanel } from './RouteTargetPanel';

export function ResultSections({
  survey,
  analysis,
  evaluation,
  pointMeasurements,
  onShowTimeRange,
}: SurveySectionsProps): ReactElement {
  const { formatDistance } = useFormatter();
  const { route, failing, interference, basis, verdictReason } = evaluation;
  const metric = getPrimaryMetricOfSurvey(survey);
  const scale = getValueScale(metric, analysis.daylightPeriod);
  const segmentProps = { metric, scale, onShowTimeRange };
  const areRoomsFirst = basis === 'pointMeasurements';
  // Without a target the screen opens with the panel, and a lit room has its own.
  const hasTargetSection =
    verdictReason !== 'noTarget' &&
    (route !== null || survey.routeTarget?.kind !== 'lighting');
  const roomSection = (
    <RoomSection
      survey={survey}
      evaluation={evaluation}
      pointMeasurements={pointMeasurements}
      scale={scale}
    />
  );

  function formatTitle(
    title: string,
    { totalLengthM }: PathSegmentList
  ): string {
    return joinDetails(
      title,
      totalLengthM >= 1 && formatDistance(totalLengthM)
    );
  }

  return (
    <>
      {survey.importNotes.length > 0 && (
        <Notice tone="info" message={survey.importNotes.join('\n')} />
      )}
      {areRoomsFirst && roomSection}
      <PathSegmentSection
        {...segmentProps}
        title={formatTitle(
          `${formatCount(failing.totalCount, 'stretch falls', 'stretches fall')} short`,
          failing
        )}
        segments={failing.segments}
      />
      {hasTargetSection && (
        <Section
          title={
            evaluation.rooms.length > 0 && route ? 'Route target' : 'Target'
          }
        >
          <RouteTargetPanel survey={survey} />
        </Section>
      )}
      <PathSegmentSection
        {...segmentProps}
        title={formatTitle('Interference', interference)}
        note="These stretches meet the target, but their SINR is below 0 dB, so data may still be slow."
        segments={interference.segments}
      />
      {!areRoomsFirst && roomSection}
    </>
  );
}
