// Turns the Map's period into a filter's times: local days on the personal
// layer, and UTC days on the fleet layer, which knows no finer time.
import { DAY_DURATION_MS, getUtcDayStart } from '@wavetrail/shared';
import { endOfDay, parseISO, subDays } from 'date-fns';

import { useServices } from '../../context/ServicesContext';
import type { HeatFilter, HeatLayer } from '../../models/heatQuery';
import type { MapPeriod } from '../../stores/mapSelectionStore';
import { useStartOfToday } from '../common/useStartOfToday';

type PeriodLimits = Pick<HeatFilter, 'startTimeMs' | 'endTimeMs'>;

function getLocalLimits(
  { periodDayCount, dateRange }: MapPeriod,
  todayMs: number
): PeriodLimits {
  if (dateRange) {
    return {
      startTimeMs: parseISO(dateRange.startDate).getTime(),
      endTimeMs: endOfDay(parseISO(dateRange.endDate)).getTime(),
    };
  }
  return {
    startTimeMs:
      periodDayCount === null
        ? null
        : subDays(todayMs, periodDayCount - 1).getTime(),
    endTimeMs: null,
  };
}

function getUtcLimits(
  { periodDayCount, dateRange }: MapPeriod,
  nowMs: number
): PeriodLimits {
  if (dateRange) {
    return {
      startTimeMs: Date.parse(dateRange.startDate),
      endTimeMs: Date.parse(dateRange.endDate) + DAY_DURATION_MS - 1,
    };
  }
  return {
    startTimeMs:
      periodDayCount === null
        ? null
        : getUtcDayStart(
            nowMs - (periodDayCount - 1) * DAY_DURATION_MS
          ).getTime(),
    endTimeMs: null,
  };
}

export function usePeriodLimits(
  layer: HeatLayer,
  period: MapPeriod
): PeriodLimits {
  const { clock } = useServices().platform;
  const todayMs = useStartOfToday();
  switch (layer) {
    case 'personal':
      return getLocalLimits(period, todayMs);
    case 'fleet':
      return getUtcLimits(period, clock.getTimeMs());
    case 'community':
      return { startTimeMs: null, endTimeMs: null };
  }
}
