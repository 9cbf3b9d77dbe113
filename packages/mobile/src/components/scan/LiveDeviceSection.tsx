// The Bluetooth devices that were heard recently.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { BLE_DEVICE_TIMEOUT_SEC } from '../../models/reading';
import { LiveTransmitterSection } from './LiveTransmitterSection';

/** Levels change with every sample, and rows that move cannot be read. */
const REORDER_INTERVAL_SEC = 10;

export function LiveDeviceSection(): ReactElement {
  const { recentDevices, elapsedSec } = useVisibleState(
    useServices().liveSurveyStore
  );
  return (
    <LiveTransmitterSection
      scanType="ble"
      radioDetails={recentDevices}
      orderKey={Math.floor(elapsedSec / REORDER_INTERVAL_SEC)}
      titleSuffix={`heard in the last ${BLE_DEVICE_TIMEOUT_SEC} s`}
    />
  );
}
