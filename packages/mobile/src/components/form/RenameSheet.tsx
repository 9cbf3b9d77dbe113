// A sheet that edits one name, and closes once it is saved.
import type { ReactElement } from 'react';
import { z, type ZodType } from 'zod';

import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';
import { SubmitButton } from './SubmitButton';

interface RenameSheetProps {
  title: string;
  name: string;
  nameSchema: ZodType<string, string>;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameSheet({
  title,
  name,
  nameSchema,
  onSave,
  onClose,
}: RenameSheetProps): ReactElement {
  const form = useValidatedForm(
    z.object({ name: nameSchema }),
    { name },
    async values => {
      await onSave(values.name);
      onClose();
    }
  );
  return (
    <FormSheet title={title} form={form} onClose={onClose}>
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
