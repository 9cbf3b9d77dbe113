// A modal form that asks before it discards typed text.
import type { PropsWithChildren, ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { DISCARD_CHANGES_CONFIRMATION } from '../../hooks/common/useDiscardGuard';
import type { FormSubmission } from '../../hooks/common/useValidatedForm';
import { ModalSheet } from '../common/ModalSheet';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  form: FormSubmission;
  onClose(): void;
}

export function FormSheet({
  title,
  form,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { platform } = useServices();

  async function requestClose(): Promise<void> {
    if (
      !form.isDirty ||
      (await platform.showConfirmation(DISCARD_CHANGES_CONFIRMATION))
    ) {
      onClose();
    }
  }

  return (
    <ModalSheet title={title} onClose={requestClose}>
      {children}
    </ModalSheet>
  );
}
