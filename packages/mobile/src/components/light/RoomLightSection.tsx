// The point measurements of one room: their statistics, target and shortfalls.
import type { ReactElement } from 'react';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { useRoomLightTarget } from '../../hooks/light/useLightTarget';
import { summarizeRoomIlluminance } from '../../signals/light/illuminance';
import {
  assessTarget,
  INDOOR_TARGETS,
  STREET_TARGETS,
} from '../../signals/light/lightTargets';
import { Section } from '../common/Section';
import {
  PointMeasurementList,
  type PointMeasurementListProps,
} from '../pointMeasurement/PointMeasurementList';
import { IlluminanceStatistics } from './IlluminanceStatistics';
import { TargetComparison } from './TargetComparison';

interface RoomLightSectionProps extends PointMeasurementListProps {
  roomName: string | null;
}

export function RoomLightSection({
  roomName,
  ...listProps
}: RoomLightSectionProps): ReactElement {
  const [target, saveTarget] = useRoomLightTarget(roomName);
  const { pointMeasurements, scale } = listProps;
  const summary = summarizeRoomIlluminance(pointMeasurements);
  const assessment = summary && assessTarget(summary, target);

  return (
    <Section
      title={joinDetails(
        roomName,
        formatCount(pointMeasurements.length, 'spot')
      )}
    >
      {summary && <IlluminanceStatistics summary={summary} scale={scale} />}
      {assessment && (
        <TargetComparison
          target={target}
          assessment={assessment}
          presets={[...INDOOR_TARGETS, ...STREET_TARGETS]}
          onChange={saveTarget}
        />
      )}
      <PointMeasurementList
        {...listProps}
        shortfallValue={assessment?.shortfallLux}
      />
    </Section>
  );
}
