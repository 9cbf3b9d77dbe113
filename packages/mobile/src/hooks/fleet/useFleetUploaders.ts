// Everyone who has an upload in the fleet, as of the screen's last focus.
import { useFocusEffect } from '@react-navigation/native';
import type { FleetUploader } from '@wavetrail/shared';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useDataQuery } from '../common/useDataQuery';

/** Empty until the list has loaded. */
export function useFleetUploaders(): FleetUploader[] {
  const { fleetService, fleetStore } = useServices();
  const fleetId = useStore(fleetStore, state => state.fleet?.id);
  const { data = [], refetch } = useDataQuery(
    ['fleet', 'uploaders', fleetId],
    () => fleetService.listUploaders(),
    'heatChanged'
  );
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch])
  );
  return data;
}
