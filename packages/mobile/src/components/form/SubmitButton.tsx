// A form's main button, under the error of its last submission.
import type { ReactElement } from 'react';

import type { FormSubmission } from '../../hooks/common/useValidatedForm';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface SubmitButtonProps {
  form: FormSubmission;
  label: string;
  isDisabled?: boolean;
}

export function SubmitButton({
  form,
  label,
  isDisabled,
}: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.submitError !== undefined && (
        <Notice tone="error" message={form.submitError} />
      )}
      <Button
        label={label}
        isPending={form.isSubmitting}
        isDisabled={isDisabled}
        onPress={form.submitForm}
      />
    </>
  );
}
