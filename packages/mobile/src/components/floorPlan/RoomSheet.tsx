// Names a room of a plan and sets its target. A stored one can be redrawn or deleted.
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { useServices } from '../../context/ServicesContext';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { PlanEditor } from '../../hooks/floorPlan/usePlanEditor';
import { usePlanUnits } from '../../hooks/floorPlan/usePlanUnits';
import type { Room } from '../../models/floorPlan';
import { getPrimaryMetricOfSurvey, type Survey } from '../../models/survey';
import {
  findRoomTarget,
  getRoomTarget,
} from '../../signals/evaluation/surveyTargets';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { TargetPanel } from '../evaluation/TargetPanel';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';
import { requiredLabelSchema } from '../pointMeasurement/labelSchema';

const formSchema = z.object({ name: requiredLabelSchema });

interface RoomSheetProps {
  survey: Survey;
  room: Room;
  /** Null for a new room. */
  previousName: string | null;
  editor: PlanEditor;
}

export function RoomSheet({
  survey,
  room,
  previousName,
  editor: { setMode, closeEditor },
}: RoomSheetProps): ReactElement {
  const { floorPlanEditor } = useServices();
  const { formatSize } = usePlanUnits();
  // Undefined while the room has the survey's target.
  const [target, setTarget] = useState(
    findRoomTarget(survey.roomTargets, room.name)?.target
  );

  async function saveRoom(editedRoom: Room | null): Promise<void> {
    await floorPlanEditor.editRoom(survey.id, {
      previousName,
      room: editedRoom,
      target,
    });
    closeEditor();
  }

  const form = useValidatedForm(formSchema, { name: room.name }, ({ name }) =>
    saveRoom({ ...room, name })
  );
  const deletion = useConfirmedAction(
    {
      title: `Delete “${previousName}”?`,
      message: 'Its spots stay on the plan.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    () => saveRoom(null)
  );

  return (
    <FormSheet
      title={previousName ? 'Edit room' : 'New room'}
      form={form}
      onClose={closeEditor}
    >
      <FormField
        control={form.control}
        name="name"
        label="Room name"
        hint={formatSize(room)}
        autoFocus={!previousName}
        onSubmitEditing={form.submitForm}
      />
      <TargetPanel
        metric={getPrimaryMetricOfSurvey(survey)}
        target={
          target === undefined ? getRoomTarget(survey, room.name) : target
        }
        isForRoom
        onChange={setTarget}
      />
      <SubmitButton form={form} label="Save" />
      {previousName !== null && (
        <ButtonRow>
          <Button
            label="Redraw"
            variant="secondary"
            // Redrawing closes the form, which would lose a typed name.
            isDisabled={form.isDirty}
            onPress={() => setMode({ kind: 'drawRoom', previousName })}
          />
          <Button
            label="Delete room"
            variant="destructive"
            onPress={deletion.run}
          />
        </ButtonRow>
      )}
    </FormSheet>
  );
}
