// Asks the user to sign in again after the server has ended the session.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { Notice } from '../common/Notice';

export function SessionExpiredNotice(): ReactElement | null {
  const navigation = useNavigation();
  const status = useStore(useServices().accountStore, state => state.status);
  if (status !== 'sessionExpired') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="Your session has ended"
      message="Your surveys and queued uploads are safe."
      action={{
        label: 'Sign in again',
        onPress: () => navigation.navigate('SignIn', { isNewAccount: false }),
      }}
    />
  );
}
