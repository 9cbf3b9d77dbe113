// This phone's newest reading of a signal type, as of the screen's last focus.
import { useFocusEffect } from '@react-navigation/native';
import type { SignalType } from '@wavetrail/shared';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { Reading } from '../../models/reading';
import { useDataQuery } from '../common/useDataQuery';

/** Undefined while loading, and null until there is a reading. */
export function useLatestReading(
  signalType: SignalType
): Reading | null | undefined {
  const { surveyReader, events } = useServices();
  const { data, refetch } = useDataQuery(
    ['latestReading', signalType],
    () => surveyReader.findLatestReading(signalType),
    'heatChanged'
  );
  const isAwaitingFirstReading = data === null;
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
      return events.on('readingSaved', reading => {
        if (isAwaitingFirstReading && reading.type === signalType) {
          refetch();
        }
      });
    }, [events, refetch, isAwaitingFirstReading, signalType])
  );
  return data;
}
