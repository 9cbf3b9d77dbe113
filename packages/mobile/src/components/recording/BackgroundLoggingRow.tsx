// The background logging toggle, with its state and anything that stopped it.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { formatDateTime } from '../../helpers/formatTime';
import { useAction } from '../../hooks/common/useAction';
import { useSystemSettings } from '../../hooks/recording/useSystemSettings';
import { BLOCK_REASON_DESCRIPTIONS } from '../../models/blockReasons';
import type { Confirmation } from '../../platform/Platform';
import type { BackgroundLoggingState } from '../../stores/backgroundLoggingStore';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';
import { BlockReasonNotice } from './BlockReasonNotice';

const PERMISSION_EXPLANATION: Confirmation = {
  title: 'Log signal in the background?',
  message:
    'Wavetrail uses your location to map cellular signal as you travel, even when the app is closed. The readings stay on this phone unless you share them.\n\nOn the next screen, choose “Allow all the time”.',
  confirmLabel: 'Continue',
  cancelLabel: 'Not now',
};

const STATUS_LABELS = {
  logging: 'Logging',
  stationary: 'Waiting for movement',
  paused: 'Paused',
};

function describeState({
  status,
  blockReason,
  todayReadingCount,
}: BackgroundLoggingState): string {
  if (status === 'off') {
    return 'Maps cellular signal as you travel';
  }
  return joinDetails(
    STATUS_LABELS[status],
    blockReason
      ? BLOCK_REASON_DESCRIPTIONS[blockReason].title
      : `${formatCount(todayReadingCount, 'reading')} today`
  );
}

export function BackgroundLoggingRow(): ReactElement {
  const {
    platform,
    backgroundLogger,
    backgroundLoggingStore,
    availabilityStore,
  } = useServices();
  const state = useStore(backgroundLoggingStore);
  const { openSettings } = useSystemSettings();
  const isSupported = platform.cellSource !== null;
  const dismissNotice = (): void => backgroundLogger.dismissNotice();

  const toggle = useAction(async (isOn: boolean) => {
    if (!isOn) {
      await backgroundLogger.disableLogging();
    } else if (
      availabilityStore.getState().backgroundLocationPermission === 'granted' ||
      (await platform.showConfirmation(PERMISSION_EXPLANATION))
    ) {
      await backgroundLogger.enableLogging();
    }
  });

  return (
    <>
      <SwitchRow
        icon={SURVEY_TYPE_ICONS.background}
        title="Background logging"
        subtitle={
          isSupported
            ? describeState(state)
            : BLOCK_REASON_DESCRIPTIONS.notSupported.title
        }
        isOn={state.status !== 'off'}
        isDisabled={!isSupported}
        onChange={toggle.run}
      />
      {state.status === 'off' && (
        <BlockReasonNotice
          blockReason={state.blockReason}
          onDismiss={dismissNotice}
        />
      )}
      {state.interruptedAt !== null && (
        <Notice
          tone="warning"
          message={`The system stopped background logging on ${formatDateTime(state.interruptedAt)}. Allow unrestricted battery use to prevent gaps.`}
          action={{
            label: 'Battery settings',
            onPress: () => openSettings('battery'),
          }}
          onDismiss={dismissNotice}
        />
      )}
    </>
  );
}
