// Loads data through a service, and reloads it when that data changes. A hidden
// screen reloads once, when it is visible again.
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from './useIsVisible';

export function useDataQuery<Data>(
  queryKey: QueryKey,
  loadData: () => Promise<Data>,
  changeEvent: 'surveysChanged' | 'heatChanged'
): UseQueryResult<Data> {
  const { events } = useServices();
  const queryClient = useQueryClient();
  const isVisible = useIsVisible();
  // Only `changeEvent` makes the data stale.
  const query = useQuery({ queryKey, queryFn: loadData, staleTime: Infinity });

  function refetchStaleQuery(): void {
    queryClient.refetchQueries(
      { queryKey, stale: true },
      { cancelRefetch: false }
    );
  }

  const invalidateQuery = useEffectEvent(async () => {
    // A running load may have read the data before the change.
    queryClient.cancelQueries({ queryKey });
    // Every user of the query gets this far first, so they all share one load.
    await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    if (isVisible) {
      refetchStaleQuery();
    }
  });
  useEffect(
    () => events.on(changeEvent, () => invalidateQuery()),
    [events, changeEvent]
  );

  const handleShown = useEffectEvent(refetchStaleQuery);
  useEffect(() => {
    if (isVisible) {
      handleShown();
    }
  }, [isVisible]);

  return query;
}
