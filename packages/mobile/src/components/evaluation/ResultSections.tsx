// The evidence under a survey's result: path segments, target and rooms.
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import { getPrimaryMetricOfSurvey } from '../../models/survey';
import {
  describeFailingSegments,
  INTERFERENCE_DESCRIPTION,
} from '../../signals/evaluation/segmentLabels';
import { getValueScale } from '../../signals/signalDefinitions';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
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
  const formatter = useFormatter();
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
        {...describeFailingSegments(failing, formatter)}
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
        {...INTERFERENCE_DESCRIPTION}
        segments={interference.segments}
      />
      {!areRoomsFirst && roomSection}
    </>
  );
}
