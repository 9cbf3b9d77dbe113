// The light along a survey's route, and the path segments below the target.
import type { ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import { useRouteLightTarget } from '../../hooks/light/useLightTarget';
import type { RouteLight } from '../../signals/light/LightSummarizer';
import {
  assessTarget,
  INDOOR_TARGETS,
  STREET_TARGETS,
} from '../../signals/light/lightTargets';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { DarkSegmentSection } from './DarkSegmentSection';
import { IlluminanceStatistics } from './IlluminanceStatistics';
import { TargetComparison } from './TargetComparison';

interface RouteLightSectionProps extends SurveySectionsProps {
  routeLight: RouteLight;
}

export function RouteLightSection({
  routeLight,
  ...sectionProps
}: RouteLightSectionProps): ReactElement {
  const { analysis } = sectionProps;
  const { illuminance, distanceM } = routeLight;
  const daylightCount = analysis.readingCount - routeLight.readingCount;
  const [target, saveTarget] = useRouteLightTarget();
  const assessment = assessTarget(illuminance, target);
  // Daylight says nothing about street lighting.
  const isVerdictWithheld =
    analysis.daylightPeriod === 'daylight' &&
    STREET_TARGETS.some(({ label }) => label === target.label);

  return (
    <>
      <Section
        title={
          distanceM > 0
            ? 'Route, weighted by distance'
            : 'Readings at one position'
        }
        note={
          daylightCount > 0
            ? `After dark only: these figures leave out ${formatCount(daylightCount, 'daylight reading')}.`
            : undefined
        }
      >
        <IlluminanceStatistics summary={illuminance} scale={analysis.scale} />
      </Section>
      <Section title="Route target">
        {isVerdictWithheld && (
          <Notice
            tone="info"
            message="This route was recorded in daylight. Walk it after dark to judge its street lighting."
          />
        )}
        <TargetComparison
          target={target}
          assessment={
            isVerdictWithheld
              ? { verdict: 'undetermined', checks: [] }
              : assessment
          }
          presets={[...STREET_TARGETS, ...INDOOR_TARGETS]}
          onChange={saveTarget}
        />
      </Section>
      <DarkSegmentSection
        {...sectionProps}
        thresholdLux={assessment.shortfallLux}
        routeDistanceM={distanceM}
      />
    </>
  );
}
