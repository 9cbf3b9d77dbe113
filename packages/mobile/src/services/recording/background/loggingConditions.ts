// The conditions that turn background logging off or pause it.
import type { BlockReason } from '../../../models/blockReasons';
import type { BatteryState } from '../../../platform/Device';
import { getDefinitionOfSurvey } from '../../../signals/signalDefinitions';
import type { AvailabilityState } from '../../../stores/availabilityStore';
import type { BackgroundLoggingState } from '../../../stores/backgroundLoggingStore';
import type { LiveSurveyState } from '../../../stores/liveSurveyStore';

const MIN_BATTERY_LEVEL = 0.15;

export type LoggingStatus = Pick<
  BackgroundLoggingState,
  'status' | 'blockReason'
>;

/** Returns a reason that needs the user to act and turn logging on again. */
export function findDisableReason(
  availability: AvailabilityState
): BlockReason | null {
  if (availability.signalBlockReasons.cellular) {
    return availability.signalBlockReasons.cellular;
  }
  if (availability.locationPermission === 'approximate') {
    return 'locationApproximate';
  }
  if (availability.locationPermission !== 'granted') {
    return 'locationDenied';
  }
  return availability.backgroundLocationPermission === 'granted'
    ? null
    : 'backgroundLocationDenied';
}

/** Returns what is left of the reason why logging is off, or null if nothing. */
export function findRemainingReason(
  blockReason: BlockReason | null,
  availability: AvailabilityState
): BlockReason | null {
  // Only another attempt to start the service shows whether it is still refused.
  if (blockReason === null || blockReason === 'foregroundServiceRefused') {
    return blockReason;
  }
  return availability.locationBlockReason ?? findDisableReason(availability);
}

/** Returns a reason after whose end logging resumes by itself. */
export function findPauseReason(
  availability: AvailabilityState,
  { status, survey }: LiveSurveyState,
  { level, isCharging }: BatteryState
): BlockReason | null {
  if (
    status === 'recording' &&
    survey &&
    survey.floorPlan === null &&
    getDefinitionOfSurvey(survey).hasBackgroundLogging
  ) {
    return 'cellularSurveyRecording';
  }
  if (level !== null && level < MIN_BATTERY_LEVEL && !isCharging) {
    return 'batteryLow';
  }
  return availability.locationBlockReason;
}
