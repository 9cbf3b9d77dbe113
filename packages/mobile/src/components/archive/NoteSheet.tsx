// Edits a survey's note.
import type { ReactElement } from 'react';
import { z } from 'zod';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { formatNumber } from '../../helpers/formatNumber';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { MAX_NOTE_LENGTH, type Survey } from '../../models/survey';
import { FormField } from '../form/FormField';
import { FormSheet } from '../form/FormSheet';
import { SubmitButton } from '../form/SubmitButton';

interface NoteSheetProps {
  survey: Survey;
  onClose(): void;
}

const formSchema = z.object({
  note: z
    .string()
    .trim()
    .max(
      MAX_NOTE_LENGTH,
      `Use at most ${formatNumber(MAX_NOTE_LENGTH)} characters.`
    ),
});

export function NoteSheet({ survey, onClose }: NoteSheetProps): ReactElement {
  const { surveyArchive } = useServices();
  const showToast = useToast();
  const form = useValidatedForm(
    formSchema,
    { note: survey.note },
    async ({ note }) => {
      await surveyArchive.editSurvey(survey.id, { note });
      onClose();
      if (note !== '') {
        showToast({ tone: 'success', text: 'Note saved with the details.' });
      }
    }
  );
  return (
    <FormSheet title="Survey note" form={form} onClose={onClose}>
      <FormField
        control={form.control}
        name="note"
        label="Note"
        hint="It goes into exports and reports, and is never uploaded."
        placeholder="Weather, where the phone was, what changed on site…"
        multiline
        autoFocus
      />
      <SubmitButton form={form} label="Save" />
    </FormSheet>
  );
}
