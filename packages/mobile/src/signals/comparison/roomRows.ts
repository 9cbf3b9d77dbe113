// Words the change of each room of a comparison.
import type { Metric } from '@wavetrail/shared';
import { sort } from 'd3-array';

import { MISSING_VALUE } from '../../helpers/formatNumber';
import type {
  Change,
  LocationLevel,
  SurveyComparison,
} from '../../models/comparison';
import { SHORT_VERDICT_LABELS } from '../evaluation/evaluationSentence';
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

/** The row of the points without a room is last. Without rooms, there are no rows. */
export function listRoomRows(
  comparison: SurveyComparison,
  formatter: UnitFormatter
): RoomRow[] {
  const { rooms, series, metric } = comparison;
  if (rooms.every(({ roomName }) => roomName === null)) {
    return [];
  }
  const entries = sort(rooms.entries(), ([, room]) => room.roomName === null);
  return entries.map(
    ([roomIndex, { roomName, levels, summary, levelChange }]) => {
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
    }
  );
}

export function describeRoomMethod({
  series,
  metric,
}: SurveyComparison): string {
  const names = listSeriesLabels(series).map(({ shortName }) => shortName);
  return `Each room’s ${isIlluminance(metric) ? 'mean' : 'median'}, and its change from ${names[0]} to ${names.at(-1)}.`;
}
