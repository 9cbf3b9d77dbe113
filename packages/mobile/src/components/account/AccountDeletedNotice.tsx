// Says that the account has been deleted, until the user dismisses it.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/common/useAction';
import { Notice } from '../common/Notice';

export function AccountDeletedNotice(): ReactElement | null {
  const { accountService, accountStore } = useServices();
  const status = useStore(accountStore, state => state.status);
  const dismissal = useAction(() => accountService.dismissDeletionNotice());
  if (status !== 'deleted') {
    return null;
  }
  return (
    <Notice
      tone="info"
      title="Your account was deleted"
      message="Its cloud data is gone too. Your surveys and private areas are still on this phone."
      onDismiss={dismissal.run}
    />
  );
}
