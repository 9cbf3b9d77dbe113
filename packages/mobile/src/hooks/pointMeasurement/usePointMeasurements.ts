// A survey's point measurements, numbered as on the map, and their markers.
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDesignTokens } from '../../context/DesignTokensContext';
import { useServices } from '../../context/ServicesContext';
import type { PointMeasurement } from '../../models/survey';
import type { MapMarker } from '../../platform/MapCanvas';
import { useDataQuery } from '../common/useDataQuery';

/** Each marker is a native view. An imported file can hold thousands. */
const MAX_MARKER_COUNT = 200;

export type NumberedPointMeasurement = PointMeasurement & {
  markerNumber: number;
};

interface PointMeasurements {
  query: UseQueryResult<PointMeasurement[]>;
  /** Both are empty until `query` has data. */
  pointMeasurements: NumberedPointMeasurement[];
  markers: MapMarker[];
}

export function usePointMeasurements(surveyId: string): PointMeasurements {
  const { surveyArchive } = useServices();
  const color = useDesignTokens().colors.headlineEnd;
  const query = useDataQuery(
    ['pointMeasurements', surveyId],
    () => surveyArchive.listPointMeasurements(surveyId),
    'surveysChanged'
  );
  const numbered = useMemo(() => {
    const pointMeasurements = (query.data ?? []).map((item, index) => ({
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
  }, [query.data, color]);
  return { query, ...numbered };
}
