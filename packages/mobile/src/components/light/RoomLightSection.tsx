// The point measurements of one room: their statistics, target and shortfalls.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { formatCount, joinDetails } from '../../helpers/formatNumber';
import {
  collectPointSamples,
  summarizeIlluminance,
} from '../../signals/light/illuminance';
import {
  assessTarget,
  DEFAULT_ROOM_TARGET,
  INDOOR_TARGETS,
  STREET_TARGETS,
  type LightTarget,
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
  const { lightTargetStore } = useServices();
  const roomTargets = useStore(lightTargetStore, state => state.roomTargets);
  const target =
    roomTargets.find(entry => entry.roomName === roomName)?.target ??
    DEFAULT_ROOM_TARGET;
  const { pointMeasurements, scale } = listProps;
  const summary = summarizeIlluminance(collectPointSamples(pointMeasurements));
  const assessment = summary && assessTarget(summary, target);

  function saveTarget(selectedTarget: LightTarget): void {
    const otherRooms = roomTargets.filter(entry => entry.roomName !== roomName);
    lightTargetStore.setState({
      roomTargets: [...otherRooms, { roomName, target: selectedTarget }],
    });
  }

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
