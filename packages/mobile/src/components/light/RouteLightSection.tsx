// The light along a survey's route, and the path segments below the target.
import { sum } from 'd3-array';
import { useMemo, type ReactElement } from 'react';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatTimeWithSeconds } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useRouteLightTarget } from '../../hooks/light/useLightTarget';
import type { SurveyPoint } from '../../models/series';
import type { SurveyAnalysis } from '../../services/analysis/analyzeSurvey';
import {
  findDarkSegments,
  type IlluminanceSummary,
} from '../../signals/light/illuminance';
import {
  assessTarget,
  INDOOR_TARGETS,
  STREET_TARGETS,
} from '../../signals/light/lightTargets';
import { getValueClass } from '../../signals/valueClasses';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { PagedList } from '../common/PagedList';
import { Section } from '../common/Section';
import { IlluminanceStatistics } from './IlluminanceStatistics';
import { TargetComparison } from './TargetComparison';

interface RouteLightSectionProps {
  analysis: SurveyAnalysis;
  summary: IlluminanceSummary;
  onShowPoints?(points: SurveyPoint[]): void;
}

export function RouteLightSection({
  analysis,
  summary,
  onShowPoints,
}: RouteLightSectionProps): ReactElement {
  const { formatQuantity, formatDistance } = useFormatter();
  const { points, routePoints, scale } = analysis;
  const distanceM = sum(routePoints, point => point.distanceM);
  const daylightCount = points.length - routePoints.length;
  const [target, saveTarget] = useRouteLightTarget();
  const assessment = assessTarget(summary, target);
  // Daylight says nothing about street lighting.
  const isVerdictWithheld =
    analysis.daylightPeriod === 'daylight' &&
    STREET_TARGETS.some(({ label }) => label === target.label);
  const { shortfallLux } = assessment;
  const segments = useMemo(
    () => findDarkSegments(routePoints, shortfallLux),
    [routePoints, shortfallLux]
  );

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
        <IlluminanceStatistics summary={summary} scale={scale} />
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
      {segments.length > 0 && (
        <Section
          title={`${formatCount(segments.length, 'stretch falls', 'stretches fall')} short`}
          note={`${formatDistance(sum(segments, segment => segment.lengthM))} of ${formatDistance(distanceM)} is below ${formatQuantity('light', shortfallLux)}.`}
        >
          <PagedList
            items={segments}
            renderRow={segment => (
              <ListRow
                key={segment.points[0].readingKey}
                leading={
                  <ClassSwatch
                    valueClass={getValueClass(scale, segment.minLux)}
                  />
                }
                title={`${formatDistance(segment.lengthM)} stretch`}
                subtitle={joinDetails(
                  `Down to ${formatQuantity('light', segment.minLux)}`,
                  `From ${formatTimeWithSeconds(segment.points[0].t)}`
                )}
                hasChevron
                onPress={() => onShowPoints?.(segment.points)}
              />
            )}
          />
        </Section>
      )}
    </>
  );
}
