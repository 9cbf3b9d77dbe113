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

  const invalidateQuery = useEffectEvent(() => {
    // A running load may have read the data before the change.
    queryClient.cancelQueries({ queryKey });
    queryClient.invalidateQueries({
      queryKey,
      refetchType: isVisible ? 'active' : 'none',
    });
  });
  useEffect(
    () => events.on(changeEvent, () => invalidateQuery()),
    [events, changeEvent]
  );

  const refetchStaleQuery = useEffectEvent(() =>
    queryClient.refetchQueries(
      { queryKey, stale: true },
      { cancelRefetch: false }
    )
  );
  useEffect(() => {
    if (isVisible) {
      refetchStaleQuery();
    }
  }, [isVisible]);

  return query;
}
