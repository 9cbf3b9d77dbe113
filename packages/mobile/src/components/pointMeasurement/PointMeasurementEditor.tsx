// Renames a point measurement, assigns it to a room, or deletes it.
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../context/ServicesContext';
import { useConfirmedAction } from '../../hooks/common/useAction';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { PointMeasurement } from '../../models/survey';
import { describeMeasurement } from '../../signals/measurementLabels';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';
import { labelSchema, requiredLabelSchema } from './labelSchema';
import { RoomSuggestions } from './RoomSuggestions';

interface PointMeasurementEditorProps {
  surveyId: string;
  pointMeasurement: PointMeasurement;
  onClose(): void;
}

const formSchema = z.object({
  label: requiredLabelSchema,
  roomName: labelSchema.transform(text => text || null),
});

export function PointMeasurementEditor({
  surveyId,
  pointMeasurement,
  onClose,
}: PointMeasurementEditorProps): ReactElement {
  const getCarrierName = useCarrierName();
  const { surveyArchive } = useServices();
  const { id, label, roomName, measurement } = pointMeasurement;
  const form = useValidatedForm(
    formSchema,
    { label, roomName: roomName ?? '' },
    async changes => {
      await surveyArchive.savePointMeasurement(surveyId, {
        ...pointMeasurement,
        ...changes,
      });
      onClose();
    }
  );
  const { field: roomField } = useController({
    control: form.control,
    name: 'roomName',
  });
  const deletion = useConfirmedAction(
    {
      title: `Delete “${label}”?`,
      message: 'The rest of the survey stays.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    () => {
      onClose();
      return surveyArchive.deletePointMeasurement(surveyId, id);
    }
  );
  return (
    <FormSheet title="Edit spot" form={form} onClose={onClose}>
      <AppText color="secondaryText">
        {describeMeasurement(measurement, getCarrierName)}
      </AppText>
      <FormField control={form.control} name="label" label="Name" />
      <FormField
        control={form.control}
        name="roomName"
        label="Room"
        hint="Optional. A new spot starts in the same room as the last one."
        onSubmitEditing={form.submitForm}
      />
      <RoomSuggestions
        surveyId={surveyId}
        text={roomField.value}
        onSelect={roomField.onChange}
      />
      <SubmitButton form={form} label="Save" />
      <Button
        label="Delete spot"
        variant="destructive"
        onPress={deletion.run}
      />
    </FormSheet>
  );
}
