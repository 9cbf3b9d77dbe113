// The light part of Survey Detail: the statistics of its route.
import type { ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { IlluminanceStatistics } from './IlluminanceStatistics';

export function LightSections({
  analysis,
  evaluation: { route },
}: SurveySectionsProps): ReactElement {
  return (
    <>
      {route?.lighting && (
        <Section
          title={
            analysis.distanceM > 0
              ? 'Route, weighted by distance'
              : 'Readings at one position'
          }
          note={
            route.daylightReadingCount > 0
              ? `After dark only: the result and these figures leave out ${formatCount(route.daylightReadingCount, 'daylight reading')}.`
              : undefined
          }
        >
          <IlluminanceStatistics
            summary={route.lighting.illuminance}
            scale={analysis.scale}
          />
        </Section>
      )}
      <AppText variant="secondary" color="secondaryText">
        This is guidance from a phone’s sensor, not a compliance measurement.
      </AppText>
    </>
  );
}
