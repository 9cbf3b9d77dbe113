// An upload's class shares, carriers and coverage holes.
import type { Coordinate, Metric } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { formatCount } from '../../helpers/formatNumber';
import type { UploadCoverage } from '../../services/fleet/uploadCoverage';
import type { CoverageHole } from '../../services/heatmap/coverageHoles';
import {
  getDefinitionOfMetric,
  METRIC_DISPLAYS,
} from '../../signals/signalDefinitions';
import { ShareBar } from '../chart/ShareBar';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { CarrierComparison } from '../heatmap/CarrierComparison';
import { CoverageHoleList } from '../heatmap/CoverageHoleList';

interface UploadCoverageSectionsProps {
  coverage: UploadCoverage;
  metric: Metric;
  center: Coordinate;
  onHolePress(hole: CoverageHole): void;
}

export function UploadCoverageSections({
  coverage: { heatCells, classShares, ranking, holes },
  metric,
  center,
  onHolePress,
}: UploadCoverageSectionsProps): ReactElement {
  const { defaultMetric, coverageHoleNoun, hasDaylightPeriods } =
    getDefinitionOfMetric(metric);
  const metricLabel = METRIC_DISPLAYS[defaultMetric].label;
  if (heatCells.length === 0) {
    return (
      <Notice
        tone="info"
        message={
          hasDaylightPeriods
            ? 'This upload has no readings from this time of day.'
            : `This upload has no ${metricLabel} values. Another metric may show its readings.`
        }
      />
    );
  }
  const holeTitle = formatCount(holes.length, coverageHoleNoun);
  return (
    <>
      <Section
        title={`${metricLabel} in ${formatCount(heatCells.length, 'square')}`}
      >
        <ShareBar shares={classShares} />
      </Section>
      <CarrierComparison ranking={ranking} isReadOnly />
      {holes.length > 0 && (
        <Section
          title={holeTitle}
          note="Distances are from the centre of the survey."
        >
          <CoverageHoleList
            title={holeTitle}
            holes={holes}
            origin={center}
            onHolePress={onHolePress}
          />
        </Section>
      )}
    </>
  );
}
