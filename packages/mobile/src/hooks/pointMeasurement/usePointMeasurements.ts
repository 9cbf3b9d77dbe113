// One SIM's point measurements, numbered as on the map, and their markers.
import type { UseQueryResult } from '@tanstack/react-query';
import { min } from 'd3-array';
import { useMemo } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import { getSimSlot } from '../../models/reading';
import type { PointMeasurement } from '../../models/survey';
import type { MapMarker } from '../../platform/MapCanvas';
import { useDataQuery } from '../common/useDataQuery';

/** Each marker is a native view. An imported file can hold thousands. */
const MAX_MARKER_COUNT = 200;

export type NumberedPointMeasurement = PointMeasurement & {
  markerNumber: number;
};

interface PointMeasurements {
  /** Has the point measurements of every SIM. */
  query: UseQueryResult<PointMeasurement[]>;
  /** Both are empty until `query` has data. */
  pointMeasurements: NumberedPointMeasurement[];
  markers: MapMarker[];
}

/** `simSlot` defaults to the lowest one that has point measurements. */
export function usePointMeasurements(
  surveyId: string,
  simSlot?: number
): PointMeasurements {
  const { surveyArchive } = useServices();
  const color = useDesignTokens().colors.headlineEnd;
  const query = useDataQuery(
    ['pointMeasurements', surveyId],
    () => surveyArchive.listPointMeasurements(surveyId),
    'surveysChanged'
  );
  const numbered = useMemo(() => {
    const items = query.data ?? [];
    const selectedSlot =
      simSlot ?? min(items, item => getSimSlot(item.measurement));
    const pointMeasurements = items
      .filter(item => getSimSlot(item.measurement) === selectedSlot)
      .map((item, index) => ({
        ...item,
        markerNumber: index + 1,
      }));
    const markers = pointMeasurements.flatMap(
      ({ id, position, markerNumber }) =>
        position
          ? [{ id, coordinate: position, color, label: String(markerNumber) }]
          : []
    );
    return { pointMeasurements, markers: markers.slice(0, MAX_MARKER_COUNT) };
  }, [query.data, simSlot, color]);
  return { query, ...numbered };
}
