// Words the change of each room of a comparison.
import type { Metric } from '@wavetrail/shared';

import { MISSING_VALUE } from '../../helpers/formatNumber';
import type {
  Change,
  LocationLevel,
  SurveyComparison,
} from '../../models/comparison';
import { SHORT_VERDICT_LABELS } from '../evaluationSentence';
import { isIlluminance, type UnitFormatter } from '../unitFormatter';
import {
  describeChangeCounts,
  formatChange,
  formatLevel,
} from './changeLabels';
import { listSeriesLabels } from './seriesLabels';

const SERIES_SEPARATOR = ' → ';

export interface RoomRow {
  key: string;
  title: string;
  /** As in "−78 dBm → −61 dBm". */
  levels: string;
  /** As in "Falls short → Met". Empty without a target. */
  verdicts: string;
  counts: string;
  change: Change | null;
  changeText: string;
}

export function formatLevelSequence(
  levels: LocationLevel[],
  metric: Metric,
  formatter: UnitFormatter
): string {
  return levels
    .map(level => formatLevel(level, metric, formatter))
    .join(SERIES_SEPARATOR);
}

/** Returns no rows if no point measurement has a room. */
export function listRoomRows(
  comparison: SurveyComparison,
  formatter: UnitFormatter
): RoomRow[] {
  const { rooms, series, metric } = comparison;
  if (rooms.every(({ roomName }) => roomName === null)) {
    return [];
  }
  return rooms.map(({ roomName, levels, summary, levelChange }, roomIndex) => {
    const verdicts = series
      .flatMap(({ evaluation }) => evaluation.rooms[roomIndex].verdict ?? [])
      .map(verdict => SHORT_VERDICT_LABELS[verdict]);
    return {
      key: JSON.stringify(roomName),
      title: roomName ?? 'No room',
      levels: formatLevelSequence(levels, metric, formatter),
      verdicts:
        new Set(verdicts).size === 1
          ? verdicts[0]
          : verdicts.join(SERIES_SEPARATOR),
      counts: describeChangeCounts(summary, comparison),
      change: levelChange?.change ?? null,
      changeText: levelChange
        ? formatChange(levelChange, comparison)
        : MISSING_VALUE,
    };
  });
}

export function describeRoomMethod({
  series,
  metric,
}: SurveyComparison): string {
  const names = listSeriesLabels(series).map(({ shortName }) => shortName);
  return `Each room’s ${isIlluminance(metric) ? 'mean' : 'median'}, and its change from ${names[0]} to ${names.at(-1)}.`;
}
