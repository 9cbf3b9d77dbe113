// The light part of Survey Detail: each room, then the route.
import { groups } from 'd3-array';
import type { ReactElement } from 'react';

import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { AppText } from '../common/AppText';
import { RoomLightSection } from './RoomLightSection';
import { RouteLightSection } from './RouteLightSection';

export function LightSections({
  survey,
  analysis,
  pointMeasurements,
  onShowPoints,
}: SurveySectionsProps): ReactElement {
  return (
    <>
      {groups(pointMeasurements, ({ roomName }) => roomName).map(
        ([roomName, roomMeasurements]) => (
          <RoomLightSection
            key={roomName ?? ''}
            roomName={roomName}
            surveyId={survey.id}
            pointMeasurements={roomMeasurements}
            scale={analysis.scale}
          />
        )
      )}
      {analysis.routeIlluminance && (
        <RouteLightSection
          analysis={analysis}
          summary={analysis.routeIlluminance}
          onShowPoints={onShowPoints}
        />
      )}
      <AppText variant="secondary" color="secondaryText">
        This is guidance from a phone’s sensor, not a compliance measurement.
      </AppText>
    </>
  );
}
