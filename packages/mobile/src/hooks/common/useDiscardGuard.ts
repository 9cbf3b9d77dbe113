// Asks before the user leaves a screen that has unsaved changes.
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import type { Confirmation } from '../../platform/Platform';

export const DISCARD_CHANGES_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { platform } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await platform.showConfirmation(DISCARD_CHANGES_CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });
}
