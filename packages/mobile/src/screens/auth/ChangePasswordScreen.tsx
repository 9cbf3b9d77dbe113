// Changes the account's password.
import {
  changePasswordRequestSchema,
  MIN_PASSWORD_LENGTH,
} from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { StackScreenProps } from '../../navigation/routes';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { accountService } = useServices();
  const showToast = useToast();
  const form = useValidatedForm(
    changePasswordRequestSchema,
    { currentPassword: '', newPassword: '' },
    async request => {
      await accountService.changePassword(request);
      showToast({ tone: 'success', text: 'Password changed.' });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  );
  return (
    <ScrollScreen>
      <AppText color="secondaryText">
        Changing your password signs you out on your other phones.
      </AppText>
      <FormField
        control={form.control}
        name="currentPassword"
        label="Current password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label="Change password" />
    </ScrollScreen>
  );
}
