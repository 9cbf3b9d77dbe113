// The light part of Survey Detail: each room, then the route.
import { groups } from 'd3-array';
import type { ReactElement } from 'react';

import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { AppText } from '../common/AppText';
import { RoomLightSection } from './RoomLightSection';
import { RouteLightSection } from './RouteLightSection';

export function LightSections(props: SurveySectionsProps): ReactElement {
  const { survey, analysis, pointMeasurements } = props;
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
      {analysis.routeLight && (
        <RouteLightSection {...props} routeLight={analysis.routeLight} />
      )}
      <AppText variant="secondary" color="secondaryText">
        This is guidance from a phone’s sensor, not a compliance measurement.
      </AppText>
    </>
  );
}
