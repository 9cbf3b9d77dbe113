// Reads and writes the lighting target of routes, or of a room.
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { LightTarget } from '../../models/lightTarget';
import {
  DEFAULT_ROOM_TARGET,
  DEFAULT_ROUTE_TARGET,
} from '../../signals/light/lightTargets';

type TargetState = [LightTarget, (target: LightTarget) => void];

export function useRouteLightTarget(): TargetState {
  const { lightTargetStore } = useServices();
  return [
    useStore(lightTargetStore, state => state.routeTarget) ??
      DEFAULT_ROUTE_TARGET,
    routeTarget => lightTargetStore.setState({ routeTarget }),
  ];
}

export function useRoomLightTarget(roomName: string | null): TargetState {
  const { lightTargetStore } = useServices();
  const roomTargets = useStore(lightTargetStore, state => state.roomTargets);

  function saveTarget(target: LightTarget): void {
    const otherRooms = roomTargets.filter(entry => entry.roomName !== roomName);
    lightTargetStore.setState({
      roomTargets: [...otherRooms, { roomName, target }],
    });
  }

  const storedEntry = roomTargets.find(entry => entry.roomName === roomName);
  return [storedEntry?.target ?? DEFAULT_ROOM_TARGET, saveTarget];
}
