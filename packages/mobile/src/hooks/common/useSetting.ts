// Reads and writes one of the user's settings.
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Settings } from '../../stores/settingsStore';

export function useSetting<Name extends keyof Settings>(
  name: Name
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsStore } = useServices();
  return [
    useStore(settingsStore, settings => settings[name]),
    value => settingsStore.setState({ [name]: value }),
  ];
}
