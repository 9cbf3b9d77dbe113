// Settings: the account, logging, display, calibration, sharing and local data.
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AccountDeletedNotice } from '../../components/account/AccountDeletedNotice';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { AppText } from '../../components/common/AppText';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { TabScreenHeader } from '../../components/common/TabScreenHeader';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { BackgroundSettings } from '../../components/settings/BackgroundSettings';
import { CalibrationSettings } from '../../components/settings/CalibrationSettings';
import { DataSettings } from '../../components/settings/DataSettings';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { SharingSettings } from '../../components/settings/SharingSettings';
import { SimSettings } from '../../components/settings/SimSettings';
import { useServices } from '../../context/ServicesContext';

export function SettingsScreen(): ReactElement {
  const { platform, accountStore } = useServices();
  const user = useStore(accountStore, state => state.user);
  return (
    <>
      <TabScreenHeader title="Settings" />
      <ScrollScreen>
        <SessionExpiredNotice />
        <AccountDeletedNotice />
        <AccountSettings user={user} />
        {platform.cellSource && <BackgroundSettings />}
        <SimSettings />
        <DisplaySettings />
        <CalibrationSettings />
        <SharingSettings hasAccount={user !== null} />
        <DataSettings hasAccount={user !== null} />
        <AppText variant="secondary" color="secondaryText" isCentered>
          {`Wavetrail ${platform.device.appVersion}\nNo ads and no tracking.`}
        </AppText>
      </ScrollScreen>
    </>
  );
}
