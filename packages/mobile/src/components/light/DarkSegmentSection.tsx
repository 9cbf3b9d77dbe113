// The path segments whose light is below the route's target.
import { useQuery } from '@tanstack/react-query';
import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatTimeWithSeconds } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import { DarkSegmentFinder } from '../../signals/light/DarkSegmentFinder';
import { getValueClass } from '../../signals/valueClasses';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { QueryFallback } from '../common/QueryFallback';
import { Section } from '../common/Section';

interface DarkSegmentSectionProps extends SurveySectionsProps {
  thresholdLux: number;
  routeDistanceM: number;
}

export function DarkSegmentSection({
  survey,
  analysis: { metric, scale, daylightPeriod, simSlot },
  thresholdLux,
  routeDistanceM,
  onShowTimeRange,
}: DarkSegmentSectionProps): ReactElement | null {
  const { surveyReader } = useServices();
  const { formatQuantity, formatDistance } = useFormatter();
  // This is a second pass, because `thresholdLux` can depend on the route's mean.
  const query = useQuery({
    queryKey: ['darkSegments', survey.id, thresholdLux, daylightPeriod],
    queryFn: () =>
      surveyReader.reduceSeries(
        survey,
        { metric, transmitterId: null },
        () => new DarkSegmentFinder(thresholdLux, daylightPeriod)
      ),
    select: segmentsBySimSlot => segmentsBySimSlot.get(simSlot) ?? [],
  });
  const segments = query.data;
  if (!segments) {
    return (
      <QueryFallback query={query} errorTitle="The stretches didn’t load" />
    );
  }
  if (segments.length === 0) {
    return null;
  }
  return (
    <Section
      title={`${formatCount(segments.length, 'stretch falls', 'stretches fall')} short`}
      note={`${formatDistance(sum(segments, segment => segment.lengthM))} of ${formatDistance(routeDistanceM)} is below ${formatQuantity(metric, thresholdLux)}.`}
    >
      <PagedList
        items={segments}
        renderRow={segment => (
          <ListRow
            key={segment.index}
            leading={
              <ClassSwatch valueClass={getValueClass(scale, segment.minLux)} />
            }
            title={`${formatDistance(segment.lengthM)} stretch`}
            subtitle={joinDetails(
              `Down to ${formatQuantity(metric, segment.minLux)}`,
              `From ${formatTimeWithSeconds(segment.startTimeMs)}`
            )}
            hasChevron
            onPress={() =>
              onShowTimeRange?.(segment.startTimeMs, segment.endTimeMs)
            }
          />
        )}
      />
    </Section>
  );
}
