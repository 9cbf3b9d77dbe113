// The edit that the user is making to a plan's point measurements or rooms.
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import {
  getBoundingRectangle,
  PLAN_SIDE_RANGE_M,
  type PlanPosition,
  type Room,
} from '../../models/floorPlan';
import type { IndoorSurvey, PointMeasurement } from '../../models/survey';
import { listSimCounterparts } from '../../services/floorPlan/planPoints';
import { useAction } from '../common/useAction';

export type PlanEditorMode =
  | { kind: 'idle' | 'roomMenu' }
  | {
      kind: 'pointMenu' | 'renamePoint' | 'movePoint';
      pointMeasurement: PointMeasurement;
    }
  | { kind: 'drawRoom'; previousName: string | null; corner?: PlanPosition }
  | { kind: 'editRoom'; previousName: string | null; room: Room };

export interface PlanEditor {
  mode: PlanEditorMode;
  setMode(mode: PlanEditorMode): void;
  closeEditor(): void;
  /** Lists the rooms, or starts to draw the first. */
  openRooms(): void;
  /** Applies to every SIM. Null deletes the point measurement. */
  changePoint(
    pointMeasurement: PointMeasurement,
    changes: Partial<PointMeasurement> | null
  ): Promise<void>;
  /** Gives the position that the mode is waiting for. */
  submitPosition(position: PlanPosition): void;
}

export function usePlanEditor(
  survey: IndoorSurvey,
  pointMeasurements: PointMeasurement[]
): PlanEditor {
  const { floorPlanEditor } = useServices();
  const showToast = useToast();
  const [mode, setMode] = useState<PlanEditorMode>({ kind: 'idle' });
  const closeEditor = (): void => setMode({ kind: 'idle' });

  const changePoint: PlanEditor['changePoint'] = (target, changes) => {
    const removed = listSimCounterparts(pointMeasurements, target);
    const added = changes ? removed.map(item => ({ ...item, ...changes })) : [];
    return floorPlanEditor.applyChange({ surveyId: survey.id, removed, added });
  };
  const move = useAction(changePoint);

  function submitPosition(position: PlanPosition): void {
    if (mode.kind === 'movePoint') {
      closeEditor();
      move.run(mode.pointMeasurement, { planPosition: position });
    } else if (mode.kind === 'drawRoom' && !mode.corner) {
      setMode({ ...mode, corner: position });
    } else if (mode.kind === 'drawRoom' && mode.corner) {
      finishRoom(mode.previousName, [mode.corner, position]);
    }
  }

  function finishRoom(
    previousName: string | null,
    corners: PlanPosition[]
  ): void {
    const room = { ...getBoundingRectangle(corners), name: previousName ?? '' };
    if (Math.min(room.widthM, room.heightM) < PLAN_SIDE_RANGE_M.min) {
      showToast({
        tone: 'error',
        text: 'That room is too narrow. Tap the corner diagonally across from the first.',
      });
    } else {
      setMode({ kind: 'editRoom', previousName, room });
    }
  }

  function openRooms(): void {
    setMode(
      survey.floorPlan.rooms.length > 0
        ? { kind: 'roomMenu' }
        : { kind: 'drawRoom', previousName: null }
    );
  }

  return { mode, setMode, closeEditor, openRooms, changePoint, submitPosition };
}
