// The choices that the dev panel offers, with their labels.
import type { DaylightPeriod } from '@wavetrail/shared';

import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/platform/Permissions';
import type {
  Fault,
  Movement,
  SimulationSettings,
} from '../../simulation/simulationStore';
import { SIM_CARRIERS } from '../../simulation/town/cellular';
import type { Option } from './SegmentedControl';

export const MOVEMENTS: Option<Movement>[] = [
  ['still', 'Still'],
  ['walk', 'Walk'],
  ['cycle', 'Cycle'],
  ['drive', 'Drive'],
];

export const TIME_RATES = [1, 5, 20, 60].map((rate): Option<number> => [
  rate,
  `${rate}×`,
]);

export const DAYLIGHT_PERIODS: Option<DaylightPeriod | null>[] = [
  [null, 'Automatic'],
  ['daylight', 'Day'],
  ['afterDark', 'Night'],
];

export const OPERATING_SYSTEMS: Option<
  SimulationSettings['operatingSystem']
>[] = [
  ['android', 'Android'],
  ['ios', 'iOS'],
];

export const FIRST_SIMS = SIM_CARRIERS.map(
  ({ name }, index): Option<number> => [index, name]
);

export const SECOND_SIMS: Option<number | null>[] = [
  [null, 'None'],
  ...FIRST_SIMS.slice(1),
];

export const PERMISSIONS: Option<PermissionName>[] = [
  ['location', 'Location'],
  ['backgroundLocation', 'Background'],
  ['bluetooth', 'Bluetooth'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
];

export const PERMISSION_STATUSES: Option<PermissionStatus>[] = [
  ['granted', 'Granted'],
  ['denied', 'Denied'],
  ['undetermined', 'Not asked'],
];

export const LOCATION_STATUSES: Option<PermissionStatus>[] = [
  ...PERMISSION_STATUSES,
  ['approximate', 'Approx.'],
];

export const FAULTS: Option<Fault>[] = [
  ['noGpsFix', 'No GPS fix'],
  ['poorAccuracy', 'Poor accuracy'],
  ['gpsSpikes', 'GPS spikes'],
  ['locationOff', 'Location off'],
  ['airplaneMode', 'Airplane mode'],
  ['frozenModem', 'Frozen modem'],
  ['lateHandover', 'Late handovers'],
  ['radiosOff', 'WiFi and BLE off'],
  ['screenOff', 'Screen off'],
  ['lowBattery', 'Low battery'],
  ['diskFull', 'Disk full'],
  ['coveredSensor', 'Covered sensor'],
  ['tilt', 'Tilted phone'],
  ['mutedMicrophone', 'Muted microphone'],
  ['offline', 'Offline'],
  ['manyBleDevices', '300 BLE devices'],
];
