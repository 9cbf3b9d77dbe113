// Builds the path of Survey Detail in the finer detail that paper can show.
import { isLegacyNetworkType } from '@wavetrail/shared';
import { range } from 'd3-array';

import { flatMapInTasks } from '../../../helpers/eventLoop';
import type { Survey } from '../../../models/survey';
import type { PathColoring } from '../../../signals/pathColoring';
import { LEGACY_ONLY_CLASS } from '../../../signals/valueClasses';
import {
  buildPathSections,
  type PathSection,
} from '../../analysis/pathSections';
import type { SurveyAnalysis } from '../../analysis/SurveyAnalyzer';

const MAX_RUN_COUNT = 2000;
const POINTS_PER_TASK = 13_000;

/** Assigns LEGACY_ONLY_CLASS to 2G and 3G points if the target requires LTE. */
function adaptColoring(
  coloring: PathColoring,
  { routeTarget }: Survey
): PathColoring {
  if (routeTarget?.kind !== 'minimum' || !routeTarget.isLteRequired) {
    return coloring;
  }
  return {
    ...coloring,
    getClass: point =>
      isLegacyNetworkType(point.networkType)
        ? LEGACY_ONLY_CLASS
        : coloring.getClass(point),
  };
}

export function buildPrintedPath(
  survey: Survey,
  { displayPoints, pathColoring }: SurveyAnalysis
): Promise<PathSection[]> {
  const coloring = adaptColoring(pathColoring, survey);
  function buildPart(startIndex: number): PathSection[] {
    // Consecutive parts share a point, so that their lines meet.
    const points = displayPoints.slice(
      Math.max(0, startIndex - 1),
      startIndex + POINTS_PER_TASK
    );
    const runCount = (MAX_RUN_COUNT * points.length) / displayPoints.length;
    return buildPathSections(points, coloring, survey, Math.ceil(runCount));
  }
  return flatMapInTasks(
    range(0, displayPoints.length, POINTS_PER_TASK),
    buildPart,
    1
  );
}
