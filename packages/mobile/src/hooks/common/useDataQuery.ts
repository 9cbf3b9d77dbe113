// Loads data through a service, and reloads it when that data changes. A hidden
// screen reloads once, when it is visible again.
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from './useIsVisible';

export function useDataQuery<Data>(
  queryKey: QueryKey,
  loadData: () => Promise<Data>,
  changeEvent: 'surveysChanged' | 'heatChanged'
): UseQueryResult<Data> {
  const { events } = useServices();
  const query = useQuery({ queryKey, queryFn: loadData });
  const { refetch, isFetching } = query;
  const isVisible = useIsVisible();
  const [isOutdated, setIsOutdated] = useState(false);

  useEffect(
    () => events.on(changeEvent, () => setIsOutdated(true)),
    [events, changeEvent]
  );
  useEffect(() => {
    // A running load may have read the data before the change.
    if (isOutdated && isVisible && !isFetching) {
      setIsOutdated(false);
      refetch();
    }
  }, [isOutdated, isVisible, isFetching, refetch]);

  return query;
}
