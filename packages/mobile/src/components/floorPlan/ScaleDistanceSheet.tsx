// Asks for the real distance between the two points that set an image's scale.
import type { ReactElement } from 'react';
import { z } from 'zod';

import { UserFacingError } from '../../helpers/errors';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { usePlanUnits } from '../../hooks/floorPlan/usePlanUnits';
import { hasValidSize, type FloorPlan } from '../../models/floorPlan';
import { scalePlan } from '../../services/floorPlan/createFloorPlan';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';
import { requiredLabelSchema } from '../pointMeasurement/labelSchema';

interface ScaleDistanceSheetProps {
  unscaledPlan: FloorPlan;
  /** The distance between the two points on `unscaledPlan`. */
  unscaledDistanceM: number;
  onSubmit(floorPlan: FloorPlan): Promise<void>;
  onClose(): void;
}

export function ScaleDistanceSheet({
  unscaledPlan,
  unscaledDistanceM,
  onSubmit,
  onClose,
}: ScaleDistanceSheetProps): ReactElement {
  const { unitSymbol, lengthSchema, formatSize } = usePlanUnits();
  const form = useValidatedForm(
    z.object({ distanceM: lengthSchema, name: requiredLabelSchema }),
    { distanceM: '', name: unscaledPlan.name },
    async ({ distanceM, name }) => {
      const floorPlan = scalePlan(unscaledPlan, distanceM / unscaledDistanceM);
      if (!hasValidSize(floorPlan)) {
        throw new UserFacingError(
          `That makes the whole picture ${formatSize(floorPlan)}. Check the two points and the distance.`
        );
      }
      await onSubmit({ ...floorPlan, name });
    }
  );
  return (
    <FormSheet title="How far apart are they?" form={form} onClose={onClose}>
      <FormField
        control={form.control}
        name="distanceM"
        label={`Distance (${unitSymbol})`}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <FormField
        control={form.control}
        name="name"
        label="Plan name"
        selectTextOnFocus
      />
      <SubmitButton form={form} label="Use this plan" />
    </FormSheet>
  );
}
