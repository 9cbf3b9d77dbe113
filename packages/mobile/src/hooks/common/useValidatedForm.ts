// A form that is validated by a zod schema and shows a failed submission.
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { getErrorMessage } from '../../helpers/errors';
import { useAction } from './useAction';

export interface FormSubmission {
  isDirty: boolean;
  isSubmitting: boolean;
  submitError: string | undefined;
  submitForm(): void;
}

interface ValidatedForm<
  Input extends FieldValues,
  Output,
> extends FormSubmission {
  control: Control<Input, unknown, Output>;
  clearErrors(): void;
}

export function useValidatedForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  onSubmit: (values: Output) => unknown
): ValidatedForm<Input, Output> {
  const { control, formState, handleSubmit, setError, clearErrors } = useForm<
    Input,
    unknown,
    Output
  >({ resolver: zodResolver(schema), defaultValues });

  const submission = useAction(
    handleSubmit(async values => {
      try {
        await onSubmit(values);
      } catch (error) {
        setError('root', { message: getErrorMessage(error) });
      }
    })
  );

  return {
    control,
    clearErrors,
    isDirty: formState.isDirty,
    isSubmitting: submission.isPending,
    submitError: formState.errors.root?.message,
    submitForm: () => submission.run(),
  };
}
