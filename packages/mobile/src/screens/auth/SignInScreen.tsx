// Signs in or creates an account. The navigator removes it once signed in.
import {
  loginRequestSchema,
  MIN_PASSWORD_LENGTH,
  signupRequestSchema,
} from '@wavetrail/shared';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { FormField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../hooks/common/useSetting';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import type { StackScreenProps } from '../../navigation/routes';

/** Both modes share one form, so that switching keeps what was typed. */
const signInFormSchema = loginRequestSchema.extend({ displayName: z.string() });

export function SignInScreen({
  navigation,
  route,
}: StackScreenProps<'SignIn'>): ReactElement {
  const { isNewAccount } = route.params;
  const { accountService, accountStore } = useServices();
  const [, setHasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  const form = useValidatedForm(
    isNewAccount ? signupRequestSchema : signInFormSchema,
    {
      displayName: '',
      email: accountStore.getState().user?.email ?? '',
      password: '',
    },
    async ({ displayName, ...credentials }) => {
      await (isNewAccount
        ? accountService.signUp({ displayName, ...credentials })
        : accountService.signIn(credentials));
      setHasCompletedOnboarding(true);
    }
  );

  function switchMode(): void {
    form.clearErrors();
    navigation.setParams({ isNewAccount: !isNewAccount });
  }

  return (
    <ScrollScreen>
      <AppText color="secondaryText">
        An account adds fleets and the community map. Your surveys stay on this
        phone until you choose to share them.
      </AppText>
      {isNewAccount && (
        <FormField
          control={form.control}
          name="displayName"
          label="Your name"
          hint="Shown to the members of your fleet."
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        hint={
          isNewAccount
            ? `At least ${MIN_PASSWORD_LENGTH} characters.`
            : 'Forgotten it? Whoever runs your Wavetrail server can reset it.'
        }
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton
        form={form}
        label={isNewAccount ? 'Create account' : 'Sign in'}
      />
      <Button
        label={isNewAccount ? 'I already have an account' : 'I need an account'}
        variant="plain"
        isDisabled={form.isSubmitting}
        onPress={switchMode}
      />
    </ScrollScreen>
  );
}
