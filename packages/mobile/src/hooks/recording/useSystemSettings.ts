// Leads the user to the system settings that unblock recording.
import { useServices } from '../../context/ServicesContext';
import { UserFacingError } from '../../helpers/errors';
import {
  BLOCK_REASON_DESCRIPTIONS,
  describeBlockReason,
  type BlockReason,
} from '../../models/blockReasons';
import type { SettingsPage } from '../../platform/Permissions';
import { useAction } from '../common/useAction';

interface SystemSettings {
  openSettings(page: SettingsPage): Promise<void>;
  /** Explains `blockReason`, offering its settings page if it has one. */
  explainBlockReason(blockReason: BlockReason): Promise<void>;
}

export function useSystemSettings(): SystemSettings {
  const { permissions, showConfirmation } = useServices().platform;
  const opening = useAction((page: SettingsPage) =>
    permissions.openSettings(page)
  );
  const explanation = useAction(async (blockReason: BlockReason) => {
    const { title, message, settingsPage } =
      BLOCK_REASON_DESCRIPTIONS[blockReason];
    if (!settingsPage) {
      throw new UserFacingError(describeBlockReason(blockReason));
    }
    if (
      await showConfirmation({
        title,
        message,
        confirmLabel: 'Open settings',
        cancelLabel: 'Not now',
      })
    ) {
      await permissions.openSettings(settingsPage);
    }
  });
  return { openSettings: opening.run, explainBlockReason: explanation.run };
}
