// The evidence under a survey's result: path segments, target and rooms.
import type { ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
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

  return (
    <>
      {areRoomsFirst && roomSection}
      <PathSegmentSection
        {...segmentProps}
        title={`${formatCount(failing.totalCount, 'stretch falls', 'stretches fall')} short`}
        note={
          failing.totalCount > 1 && failing.totalLengthM >= 1
            ? `${formatDistance(failing.totalLengthM)} in all, longest first.`
            : undefined
        }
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
        title="Interference"
        note="These stretches meet the target, but their SINR is below 0 dB, so data may still be slow."
        segments={interference.segments}
      />
      {!areRoomsFirst && roomSection}
      {survey.importNotes.length > 0 && (
        <Notice tone="info" message={survey.importNotes.join('\n')} />
      )}
    </>
  );
}
