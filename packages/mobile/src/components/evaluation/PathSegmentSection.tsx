// A list of path segments, longest first. A tap shows one on the map.
import type { Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { PathSegment } from '../../models/evaluation';
import { describePathSegment } from '../../signals/evaluation/segmentLabels';
import { getValueScale } from '../../signals/signalDefinitions';
import {
  getValueClass,
  LEGACY_ONLY_CLASS,
  type ValueClass,
  type ValueScale,
} from '../../signals/valueClasses';
import type { SurveySectionsProps } from '../analysis/SurveySectionsProps';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import type { ListSearch } from '../common/SearchModal';
import { Section } from '../common/Section';

interface PathSegmentSectionProps extends Pick<
  SurveySectionsProps,
  'onShowTimeRange'
> {
  title: string;
  note?: string;
  segments: PathSegment[];
  metric: Metric;
  scale: ValueScale;
}

function getSegmentClass(
  { cause, worstValue }: PathSegment,
  scale: ValueScale
): ValueClass {
  if (worstValue === null) {
    return cause === 'legacyNetwork' ? LEGACY_ONLY_CLASS : scale.noSignalClass;
  }
  return getValueClass(
    cause === 'interference' ? getValueScale('sinr') : scale,
    worstValue
  );
}

export function PathSegmentSection({
  segments,
  metric,
  scale,
  onShowTimeRange,
  ...sectionProps
}: PathSegmentSectionProps): ReactElement | null {
  const formatter = useFormatter();

  function renderRow(
    segment: PathSegment,
    { closeSearch }: ListSearch
  ): ReactElement {
    const { cause, extent, details } = describePathSegment(
      segment,
      metric,
      formatter
    );
    return (
      <ListRow
        leading={<ClassSwatch valueClass={getSegmentClass(segment, scale)} />}
        title={cause}
        subtitle={details}
        value={extent}
        hasChevron
        onPress={() =>
          closeSearch(() =>
            onShowTimeRange?.(segment.startTimeMs, segment.endTimeMs)
          )
        }
      />
    );
  }

  return segments.length === 0 ? null : (
    <Section {...sectionProps}>
      <SearchableList
        items={segments}
        title="Stretches"
        searchPlaceholder="Cause or time"
        getKey={segment => String(segments.indexOf(segment))}
        getSearchText={segment =>
          Object.values(describePathSegment(segment, metric, formatter)).join(
            ' '
          )
        }
        renderRow={renderRow}
      />
    </Section>
  );
}
