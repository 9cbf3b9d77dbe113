// Writes the manifest of a ZIP export.
import type { Survey } from '../../models/survey';
import type { Device } from '../../platform/Device';
import { formatFilePlan } from '../surveyFile/floorPlanFormat';
import { FORMAT_VERSION } from '../surveyFile/manifest';
import { formatIsoTime, formatPauses } from './csvRecords';

/** `fileNames` holds the name of each survey's CSV file, in the same order. */
export function formatManifest(
  device: Device,
  surveys: Survey[],
  fileNames: string[]
): string {
  const manifest = {
    formatVersion: FORMAT_VERSION,
    appVersion: device.appVersion,
    deviceModel: device.model,
    surveys: surveys.map((survey, index) => ({
      id: survey.id,
      fileName: fileNames[index],
      name: survey.name,
      signalType: survey.signalType,
      startedAt: formatIsoTime(survey.startedAt),
      endedAt: formatIsoTime(survey.endedAt),
      intervalSec: survey.intervalSec,
      readingCount: survey.readingCount,
      deviceModel: survey.deviceModel,
      lightCalibrationFactor: survey.lightCalibrationFactor,
      soundCalibrationOffsetDb: survey.soundCalibrationOffsetDb,
      note: survey.note,
      routeTarget: survey.routeTarget,
      roomTargets: survey.roomTargets,
      pauses: formatPauses(survey),
      followedSource: survey.followedSource,
      importNotes: survey.importNotes,
      floorPlan: survey.floorPlan && formatFilePlan(survey.floorPlan),
    })),
  };
  return JSON.stringify(manifest, null, 2);
}
