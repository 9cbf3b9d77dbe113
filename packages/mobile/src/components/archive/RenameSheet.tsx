// Renames a survey.
import { surveyNameSchema } from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { useServices } from '../../context/ServicesContext';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { Survey } from '../../models/survey';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';

interface RenameSheetProps {
  survey: Survey;
  onClose(): void;
}

const formSchema = z.object({ name: surveyNameSchema });

export function RenameSheet({
  survey,
  onClose,
}: RenameSheetProps): ReactElement {
  const { surveyArchive } = useServices();
  const form = useValidatedForm(
    formSchema,
    { name: survey.name },
    async ({ name }) => {
      await surveyArchive.editSurvey(survey.id, { name });
      onClose();
    }
  );
  return (
    <FormSheet title="Rename survey" form={form} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Save" />
    </FormSheet>
  );
}
