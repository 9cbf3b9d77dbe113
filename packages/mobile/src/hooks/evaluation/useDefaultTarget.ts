// Reads and writes the target that the next survey of a signal type starts with.
import type { SignalType } from '@wavetrail/shared';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Target } from '../../models/target';
import {
  getSavedDefaultTargets,
  saveDefaultTargets,
} from '../../services/archive/targetDefaults';

export function useDefaultTarget(
  signalType: SignalType
): [Target | null, (target: Target | null) => void] {
  const { targetStore } = useServices();
  return [
    useStore(
      targetStore,
      state => getSavedDefaultTargets(state, { signalType }).routeTarget
    ),
    routeTarget =>
      saveDefaultTargets(targetStore, { signalType }, () => ({ routeTarget })),
  ];
}
