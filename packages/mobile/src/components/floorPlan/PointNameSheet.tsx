// Renames a point measurement on a plan.
import type { ReactElement } from 'react';
import { z } from 'zod';

import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { PlanEditor } from '../../hooks/floorPlan/usePlanEditor';
import type { PointMeasurement } from '../../models/survey';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';
import { requiredLabelSchema } from '../pointMeasurement/labelSchema';

const formSchema = z.object({ label: requiredLabelSchema });

interface PointNameSheetProps {
  pointMeasurement: PointMeasurement;
  editor: PlanEditor;
}

export function PointNameSheet({
  pointMeasurement,
  editor: { changePoint, closeEditor },
}: PointNameSheetProps): ReactElement {
  const { label } = pointMeasurement;
  const form = useValidatedForm(formSchema, { label }, async changes => {
    await changePoint(pointMeasurement, changes);
    closeEditor();
  });
  return (
    <FormSheet title="Rename spot" form={form} onClose={closeEditor}>
      <FormField
        control={form.control}
        name="label"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save" />
    </FormSheet>
  );
}
