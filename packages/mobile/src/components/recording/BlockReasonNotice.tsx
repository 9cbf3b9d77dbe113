// Says why nothing can be recorded, and links to the setting that fixes it.
import type { ReactElement } from 'react';

import { useSystemSettings } from '../../hooks/recording/useSystemSettings';
import {
  BLOCK_REASON_DESCRIPTIONS,
  type BlockReason,
} from '../../models/blockReasons';
import { Notice } from '../common/Notice';

interface BlockReasonNoticeProps {
  blockReason: BlockReason | null;
  onDismiss?(): void;
}

export function BlockReasonNotice({
  blockReason,
  onDismiss,
}: BlockReasonNoticeProps): ReactElement | null {
  const { openSettings } = useSystemSettings();
  if (!blockReason) {
    return null;
  }
  const { title, message, settingsPage } =
    BLOCK_REASON_DESCRIPTIONS[blockReason];
  return (
    <Notice
      tone="warning"
      title={title}
      message={message}
      onDismiss={onDismiss}
      action={
        settingsPage && {
          label: 'Settings',
          onPress: () => openSettings(settingsPage),
        }
      }
    />
  );
}
