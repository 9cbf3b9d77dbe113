// The targets that the user chose last. They are only the next survey's defaults.
import type { SignalType } from '@wavetrail/shared';
import type { StoreApi } from 'zustand/vanilla';

import type { LightTarget, SurveyTargets } from '../models/target';
import type { KeyValueStore } from '../platform/Storage';
import { createPersistedStore } from './createPersistedStore';

export type TargetState = Partial<Record<SignalType, SurveyTargets>>;
export type TargetStore = StoreApi<TargetState>;

type LegacyLightTarget = Omit<LightTarget, 'kind'>;

interface LegacyLightTargetState {
  routeTarget: LegacyLightTarget | null;
  roomTargets: { roomName: string | null; target: LegacyLightTarget }[];
}

/** Returns the lighting targets that version 1.0 applied to every survey. */
export function readLegacyLightTargets(storage: KeyValueStore): SurveyTargets {
  const { routeTarget, roomTargets } =
    createPersistedStore<LegacyLightTargetState>(storage, 'lightTargets', {
      routeTarget: null,
      roomTargets: [],
    }).getState();
  return {
    routeTarget: routeTarget && { kind: 'lighting', ...routeTarget },
    roomTargets: roomTargets.map(({ roomName, target }) => ({
      roomName,
      target: { kind: 'lighting', ...target },
    })),
  };
}

export function createTargetStore(storage: KeyValueStore): TargetStore {
  return createPersistedStore<TargetState>(storage, 'targets', {
    light: readLegacyLightTargets(storage),
  });
}
