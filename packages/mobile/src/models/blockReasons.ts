// Why recording cannot start or saves nothing, and what the user is told on
// screen and in the notification.
import type { SettingsPage } from '../platform/Permissions';

/** After this many intervals without a reading, the notification says why. */
export const STALLED_INTERVAL_COUNT = 3;

export type BlockReason =
  | 'notSupported'
  | 'surveyInProgress'
  | 'locationDenied'
  | 'locationApproximate'
  | 'locationOff'
  | 'waitingForFix'
  | 'fixInaccurate'
  | 'fixTooDistant'
  | 'fixUnconfirmed'
  | 'airplaneMode'
  | 'noSim'
  | 'noServingCell'
  | 'wifiOff'
  | 'waitingForScan'
  | 'bluetoothDenied'
  | 'bluetoothOff'
  | 'scanSuspended'
  | 'microphoneDenied'
  | 'microphoneSilent'
  | 'waitingForLightSensor'
  | 'sensorFailed'
  | 'writeFailed'
  | 'backgroundLocationDenied'
  | 'foregroundServiceRefused'
  | 'batteryLow'
  | 'cellularSurveyRecording';

interface BlockReasonDescription {
  title: string;
  message: string;
  /** The system settings page on which the user can remove the cause. */
  settingsPage?: SettingsPage;
}

export const BLOCK_REASON_DESCRIPTIONS: Record<
  BlockReason,
  BlockReasonDescription
> = {
  notSupported: {
    title: 'Not available on this device',
    message:
      'This phone can’t measure it. You can still open imported surveys.',
  },
  surveyInProgress: {
    title: 'A survey is in progress',
    message: 'Save or discard it before you start another.',
  },
  locationDenied: {
    title: 'Location access is off',
    message:
      'Surveys need it, indoors too. Allow location for Wavetrail in system settings.',
    settingsPage: 'application',
  },
  locationApproximate: {
    title: 'Precise location is off',
    message:
      'An approximate position can’t place a reading on a street. Allow precise location in system settings.',
    settingsPage: 'application',
  },
  locationOff: {
    title: 'Location is switched off',
    message:
      'The phone then gives no position and no radio scans. Switch location on to record.',
    settingsPage: 'location',
  },
  waitingForFix: {
    title: 'Waiting for GPS',
    message:
      'Find open sky, and check that battery saver is off. In a building, use Mark spot or start an Indoors survey.',
  },
  fixInaccurate: {
    title: 'Weak GPS signal',
    message:
      'Your position is too uncertain to save readings. Find a clearer view of the sky, or use Mark spot indoors.',
  },
  fixTooDistant: {
    title: 'GPS is falling behind',
    message:
      'At this speed the last position is too far back to use. Give the phone a clear view of the sky.',
  },
  fixUnconfirmed: {
    title: 'Waiting for a steady position',
    message:
      'Nothing is saved until GPS settles. Move away from tall buildings, or find a clearer view of the sky.',
  },
  airplaneMode: {
    title: 'Mobile network is off',
    message: 'Switch airplane mode off to measure cellular signal.',
  },
  noSim: {
    title: 'No SIM',
    message: 'Insert or unlock a SIM, and choose it for mobile data.',
  },
  noServingCell: {
    title: 'Waiting for the network',
    message:
      'The phone hasn’t said which cell it is using. If this lasts, switch airplane mode on and off.',
  },
  wifiOff: {
    title: 'WiFi is switched off',
    message: 'Switch WiFi on to scan. You don’t need to join a network.',
    settingsPage: 'wifi',
  },
  waitingForScan: {
    title: 'Waiting for a scan',
    message:
      'The system limits how often apps can scan. This can take up to 30 seconds.',
  },
  bluetoothDenied: {
    title: 'Bluetooth access is off',
    message: 'Allow Wavetrail to find nearby devices in system settings.',
    settingsPage: 'application',
  },
  bluetoothOff: {
    title: 'Bluetooth is switched off',
    message: 'Switch Bluetooth on to scan for devices.',
    settingsPage: 'bluetooth',
  },
  scanSuspended: {
    title: 'Bluetooth scanning is suspended',
    message:
      'The system only scans while Wavetrail is open with the screen on. The survey has a gap until then.',
  },
  microphoneDenied: {
    title: 'Microphone access is off',
    message:
      'Allow the microphone in system settings to measure sound. Audio is never stored.',
    settingsPage: 'application',
  },
  microphoneSilent: {
    title: 'The microphone is silent',
    message:
      'End any call or recording in another app, and check that the microphone isn’t muted.',
  },
  waitingForLightSensor: {
    title: 'Waiting for the light sensor',
    message: 'Keep the screen on and the top of the phone uncovered.',
  },
  sensorFailed: {
    title: 'The sensor isn’t responding',
    message: 'Wavetrail keeps trying. If this lasts, restart the phone.',
  },
  writeFailed: {
    title: 'Readings can’t be saved',
    message:
      'This phone’s storage may be full. Free some space to carry on. Earlier readings are safe.',
  },
  backgroundLocationDenied: {
    title: 'Background location is off',
    message:
      'Background logging needs location set to “Allow all the time” in system settings.',
    settingsPage: 'application',
  },
  foregroundServiceRefused: {
    title: 'Wavetrail can’t run in the background',
    message:
      'The system only lets it record while it is open. Allow background use in battery settings.',
    settingsPage: 'battery',
  },
  batteryLow: {
    title: 'Battery is low',
    message: 'Background logging pauses below 15% and resumes on charge.',
  },
  cellularSurveyRecording: {
    title: 'A cellular survey is recording',
    message: 'Background logging resumes when the survey stops.',
  },
};

/** Returns the title and the message as one text. */
export function describeBlockReason(blockReason: BlockReason): string {
  const { title, message } = BLOCK_REASON_DESCRIPTIONS[blockReason];
  return `${title}. ${message}`;
}
