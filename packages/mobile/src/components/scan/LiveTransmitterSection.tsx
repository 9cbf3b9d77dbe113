// The access points of the last scan, or the devices heard recently.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../helpers/formatNumber';
import { useAction } from '../../hooks/common/useAction';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { useStableOrder } from '../../hooks/scan/useStableOrder';
import {
  BLE_DEVICE_TIMEOUT_SEC,
  type ScanType,
  type TransmitterIdentity,
} from '../../models/reading';
import { TRANSMITTER_NOUNS } from '../../signals/measurementLabels';
import { PagedList } from '../common/PagedList';
import { Section } from '../common/Section';
import { FollowNotice } from './FollowNotice';
import { TransmitterRow } from './TransmitterRow';

interface LiveTransmitterSectionProps {
  scanType: ScanType;
}

/** Bluetooth levels change with every sample, and rows that move cannot be read. */
const REORDER_INTERVAL_SEC = 10;

export function LiveTransmitterSection({
  scanType,
}: LiveTransmitterSectionProps): ReactElement {
  const { liveSurveyStore, surveyRecorder } = useServices();
  const { measurement, recentDevices, followedTransmitter, elapsedSec } =
    useVisibleState(liveSurveyStore);
  const following = useAction((transmitter: TransmitterIdentity | null) =>
    surveyRecorder.followTransmitter(transmitter)
  );
  const radioDetails =
    measurement?.type === 'wifi' ? measurement.radioDetails : recentDevices;
  const orderedDetails = useStableOrder(
    radioDetails,
    scanType === 'ble'
      ? Math.floor(elapsedSec / REORDER_INTERVAL_SEC)
      : radioDetails
  );
  const followProps = {
    scanType,
    followedTransmitter,
    onFollow: following.run,
  };
  const titleSuffix =
    scanType === 'ble'
      ? `heard in the last ${BLE_DEVICE_TIMEOUT_SEC} s`
      : 'in range';
  return (
    <Section
      title={`${formatCount(radioDetails.length, TRANSMITTER_NOUNS[scanType])} ${titleSuffix}`}
    >
      {(radioDetails.length > 0 || followedTransmitter) && (
        <FollowNotice {...followProps} />
      )}
      <PagedList
        items={orderedDetails}
        renderRow={radioDetail => (
          <TransmitterRow
            key={radioDetail.transmitterId}
            radioDetail={radioDetail}
            {...followProps}
          />
        )}
      />
    </Section>
  );
}
