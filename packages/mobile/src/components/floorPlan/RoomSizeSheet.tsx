// Makes a blank plan from a room's width and length.
import type { ReactElement } from 'react';
import { z } from 'zod';

import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { usePlanUnits } from '../../hooks/floorPlan/usePlanUnits';
import type { FloorPlan } from '../../models/floorPlan';
import { createRoomPlan } from '../../services/floorPlan/createFloorPlan';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';
import { labelSchema } from '../pointMeasurement/labelSchema';

const DEFAULT_ROOM_NAME = 'Room';

interface RoomSizeSheetProps {
  onSubmit(floorPlan: FloorPlan): void;
  onClose(): void;
}

export function RoomSizeSheet({
  onSubmit,
  onClose,
}: RoomSizeSheetProps): ReactElement {
  const { unitSymbol, lengthSchema } = usePlanUnits();
  const form = useValidatedForm(
    z.object({
      widthM: lengthSchema,
      heightM: lengthSchema,
      name: labelSchema,
    }),
    { widthM: '', heightM: '', name: '' },
    ({ name, ...size }) =>
      onSubmit(createRoomPlan(name || DEFAULT_ROOM_NAME, size))
  );
  return (
    <FormSheet title="Room size" form={form} onClose={onClose}>
      <FormField
        control={form.control}
        name="widthM"
        label={`Width (${unitSymbol})`}
        inputMode="decimal"
        autoFocus
      />
      <FormField
        control={form.control}
        name="heightM"
        label={`Length (${unitSymbol})`}
        inputMode="decimal"
      />
      <FormField
        control={form.control}
        name="name"
        label="Room name (optional)"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Use this room" />
    </FormSheet>
  );
}
