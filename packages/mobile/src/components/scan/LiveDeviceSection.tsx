// The Bluetooth devices that were heard recently.
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useVisibleState } from '../../hooks/common/useVisibleState';
import { BLE_DEVICE_TIMEOUT_SEC, type RadioDetail } from '../../models/reading';
import { LiveTransmitterSection } from './LiveTransmitterSection';
import type { ListedTransmitter } from './TransmitterRow';

/** Levels change with every sample, and rows that move cannot be read. */
const REORDER_INTERVAL_SEC = 10;

/**
 * Takes each level from `sampledDevices`, the reading that the headline shows.
 * A device that was heard only before or after it comes last, without a level.
 */
function listDevices(
  recentDevices: RadioDetail[],
  sampledDevices: RadioDetail[]
): ListedTransmitter[] {
  const sampledIds = new Set(
    sampledDevices.map(device => device.transmitterId)
  );
  const otherDevices = recentDevices
    .filter(device => !sampledIds.has(device.transmitterId))
    .map(device => ({ ...device, isAbsent: true }));
  return [...sampledDevices, ...otherDevices];
}

export function LiveDeviceSection(): ReactElement {
  const { survey, status, measurement, recentDevices, elapsedSec } =
    useVisibleState(useServices().liveSurveyStore);
  // A reading covers one interval, and is listed for the next one.
  const periodSec = Math.max(
    BLE_DEVICE_TIMEOUT_SEC,
    2 * (survey?.intervalSec ?? 0)
  );
  return (
    <LiveTransmitterSection
      scanType="ble"
      transmitters={
        measurement?.type === 'ble'
          ? listDevices(recentDevices, measurement.radioDetails)
          : recentDevices
      }
      orderKey={Math.floor(elapsedSec / REORDER_INTERVAL_SEC)}
      titleSuffix={
        status === 'paused'
          ? 'heard before the pause'
          : `heard in the last ${periodSec} s`
      }
    />
  );
}
