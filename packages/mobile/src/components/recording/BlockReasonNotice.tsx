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
  /** Shows the title alone, with the message one tap further. */
  isCompact?: boolean;
  onDismiss?(): void;
}

export function BlockReasonNotice({
  blockReason,
  isCompact,
  onDismiss,
}: BlockReasonNoticeProps): ReactElement | null {
  const { openSettings, explainBlockReason } = useSystemSettings();
  if (!blockReason) {
    return null;
  }
  const { title, message, settingsPage } =
    BLOCK_REASON_DESCRIPTIONS[blockReason];
  if (isCompact) {
    return (
      <Notice
        tone="warning"
        message={title}
        isCompact
        action={{
          label: 'Help',
          onPress: () => explainBlockReason(blockReason),
        }}
      />
    );
  }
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
