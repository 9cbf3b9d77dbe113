// The user's uploads in fleets that they have left or were removed from.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AccountUpload } from '@wavetrail/shared';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';

export function useFormerUploads(): UseQueryResult<AccountUpload[]> {
  const { fleetService, fleetStore, accountStore } = useServices();
  const userId = useStore(accountStore, state => state.user?.id);
  const fleetId = useStore(fleetStore, state => state.fleet?.id);
  return useQuery({
    queryKey: ['fleet', 'formerUploads', userId, fleetId],
    queryFn: () => fleetService.listFormerUploads(),
  });
}
