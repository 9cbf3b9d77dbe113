// Says which tap the edit in progress on a plan is waiting for.
import type { PropsWithChildren, ReactNode } from 'react';

import type {
  PlanEditor,
  PlanEditorMode,
} from '../../hooks/floorPlan/usePlanEditor';
import { Notice } from '../common/Notice';

interface PlanEditorNoticeProps extends PropsWithChildren {
  editor: PlanEditor;
}

function getInstruction(mode: PlanEditorMode): string | null {
  if (mode.kind === 'drawRoom') {
    return mode.corner
      ? 'Tap the opposite corner.'
      : 'Tap one corner of the room.';
  }
  return mode.kind === 'movePoint' ? 'Tap where this spot belongs.' : null;
}

/** Shows its children while no tap is awaited. */
export function PlanEditorNotice({
  editor: { mode, closeEditor },
  children,
}: PlanEditorNoticeProps): ReactNode {
  const instruction = getInstruction(mode);
  return instruction === null ? (
    children
  ) : (
    <Notice
      tone="info"
      message={instruction}
      action={{ label: 'Cancel', onPress: closeEditor }}
      isCompact
    />
  );
}
