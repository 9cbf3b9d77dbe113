// What a survey's plan shows: the chosen quantity, its markers and its heatmap.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Metric } from '@wavetrail/shared';
import { useMemo, useState } from 'react';

import type { RoomEvaluation } from '../../models/evaluation';
import {
  getPrimaryMetricOfSurvey,
  type IndoorSurvey,
  type PointMeasurement,
} from '../../models/survey';
import type { PlanHeatmap } from '../../services/floorPlan/classBands';
import {
  listPlanMarkers,
  type PlanMarker,
} from '../../services/floorPlan/markerLayout';
import {
  createLevelHeatmap,
  listPlanPoints,
  type PlanPoint,
} from '../../services/floorPlan/planPoints';
import {
  classifyByTransmitter,
  createCategoryHeatmap,
} from '../../services/floorPlan/strongestTransmitters';
import { useFormatter } from '../common/useFormatter';

export type PlanColoring = Metric | 'transmitter';

export interface PlanView {
  coloring: PlanColoring;
  setColoring(coloring: PlanColoring): void;
  /** The metric of the markers' values. */
  metric: Metric;
  points: PlanPoint[];
  markers: PlanMarker[];
  /** Computed asynchronously, so it can be older than `markers`. */
  heatmap: PlanHeatmap | null;
}

/** `pointMeasurements` and `rooms` must be those of one SIM. */
export function usePlanView(
  survey: IndoorSurvey,
  pointMeasurements: PointMeasurement[],
  rooms: RoomEvaluation[]
): PlanView {
  const { floorPlan, followedSource } = survey;
  const formatter = useFormatter();
  const primaryMetric = getPrimaryMetricOfSurvey(survey);
  const [coloring, setColoring] = useState<PlanColoring>(primaryMetric);
  const isByTransmitter = coloring === 'transmitter';
  const metric = isByTransmitter ? primaryMetric : coloring;

  const { points, markers } = useMemo(() => {
    const levelPoints = listPlanPoints(
      pointMeasurements,
      metric,
      followedSource
    );
    const shownPoints = isByTransmitter
      ? classifyByTransmitter(levelPoints, followedSource)
      : levelPoints;
    return {
      points: shownPoints,
      markers: listPlanMarkers(shownPoints, rooms, metric, formatter),
    };
  }, [
    pointMeasurements,
    rooms,
    metric,
    followedSource,
    isByTransmitter,
    formatter,
  ]);

  const contentKey = useMemo(
    () =>
      JSON.stringify(
        points.map(({ xM, yM, ratedValue, valueClass }) => [
          xM,
          yM,
          ratedValue.value,
          valueClass.color,
        ])
      ),
    [points]
  );
  const heatmapQuery = useQuery({
    queryKey: [
      'planHeatmap',
      floorPlan.widthM,
      floorPlan.heightM,
      coloring,
      contentKey,
    ],
    queryFn: () =>
      isByTransmitter
        ? createCategoryHeatmap(floorPlan, points)
        : createLevelHeatmap(floorPlan, points, metric),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Each new point gives a new key, so earlier heatmaps are not kept.
    gcTime: 0,
  });

  const heatmap = heatmapQuery.data ?? null;
  return { coloring, setColoring, metric, points, markers, heatmap };
}
