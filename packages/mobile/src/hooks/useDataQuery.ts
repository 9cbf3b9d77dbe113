// Loads data through a service, and reloads it when that data changes.
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

export function useDataQuery<Data>(
  queryKey: QueryKey,
  loadData: () => Promise<Data>,
  changeEvent: 'surveysChanged' | 'heatChanged'
): UseQueryResult<Data> {
  const { events } = useServices();
  const query = useQuery({ queryKey, queryFn: loadData });
  const { refetch } = query;
  useEffect(
    () => events.on(changeEvent, () => void refetch()),
    [events, changeEvent, refetch]
  );
  return query;
}
