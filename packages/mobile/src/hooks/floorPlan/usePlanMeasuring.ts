// Measures at positions of the live plan, and keeps track of the planned points.
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { PlannedPoint, PlanPosition } from '../../models/floorPlan';
import type { PointMeasurement } from '../../models/survey';
import { listRemainingPoints } from '../../services/floorPlan/plannedPoints';
import type { PlanPlacement } from '../../services/recording/points/PointMeasurer';
import { useAction } from '../common/useAction';

export interface PlanMeasuring {
  /** Where a measurement is being taken. */
  pendingPosition: PlanPosition | null;
  plannedCount: number;
  /** In order, so the first is the next. */
  remainingPoints: PlannedPoint[];
  measureAt(placement: PlanPlacement): void;
  skipNextPoint(): void;
}

export function usePlanMeasuring(
  pointMeasurements: PointMeasurement[]
): PlanMeasuring {
  const { surveyRecorder, liveSurveyStore } = useServices();
  const plannedPoints = useStore(liveSurveyStore, state => state.plannedPoints);
  const pendingPosition = useStore(liveSurveyStore, state =>
    state.isMeasuringPoint ? state.planPosition : null
  );
  const remainingPoints = useMemo(
    () => listRemainingPoints(plannedPoints, pointMeasurements),
    [plannedPoints, pointMeasurements]
  );
  const measurement = useAction((placement: PlanPlacement) =>
    surveyRecorder.measurePoint(placement)
  );
  return {
    pendingPosition,
    plannedCount: plannedPoints.length,
    remainingPoints,
    measureAt: measurement.run,
    skipNextPoint: () =>
      surveyRecorder.setPlannedPoints(
        plannedPoints.filter(point => point !== remainingPoints[0])
      ),
  };
}
