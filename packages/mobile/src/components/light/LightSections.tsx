// The light part of Survey Detail: the statistics of its route.
import type { ReactElement } from 'react';

import {
  describeLightRoute,
  LIGHT_DISCLAIMER,
} from '../../signals/light/illuminanceLabels';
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
        <Section {...describeLightRoute(route, analysis.distanceM)}>
          <IlluminanceStatistics
            summary={route.lighting.illuminance}
            scale={analysis.scale}
          />
        </Section>
      )}
      <AppText variant="secondary" color="secondaryText">
        {LIGHT_DISCLAIMER}
      </AppText>
    </>
  );
}
