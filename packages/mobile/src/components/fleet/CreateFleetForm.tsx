// Creates a fleet.
import { createFleetRequestSchema } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { FormField } from '../form/FormField';
import { SubmitButton } from '../form/SubmitButton';

export function CreateFleetForm(): ReactElement {
  const { fleetService } = useServices();
  const form = useValidatedForm(
    createFleetRequestSchema,
    { name: '' },
    request => fleetService.createFleet(request)
  );
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Fleet name"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Create fleet" />
    </>
  );
}
