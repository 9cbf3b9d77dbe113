// What the Map screen shows: the stored selection, limited to what applies now.
import {
  getDaylightPeriod,
  SIGNAL_TYPES,
  type DaylightPeriod,
  type SignalType,
} from '@wavetrail/shared';
import { endOfDay, parseISO, subDays } from 'date-fns';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { HeatFilter, HeatLayer } from '../../models/heatQuery';
import type { Reading } from '../../models/reading';
import {
  getViewMetric,
  type HeatView,
} from '../../services/heatmap/heatClassifier';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import {
  EMPTY_MAP_FILTERS,
  type MapPeriod,
  type MapSelection,
} from '../../stores/mapSelectionStore';
import { useStartOfToday } from '../common/useStartOfToday';
import { useLatestReading } from './useLatestReading';
import { useUpdateMapSelection } from './useUpdateMapSelection';

export interface HeatSelection extends Pick<
  MapSelection,
  'layer' | 'cellularView' | keyof MapPeriod
> {
  availableLayers: HeatLayer[];
  signalType: SignalType;
  view: HeatView;
  filter: HeatFilter;
  /** This phone's newest reading of `signalType`. Undefined while loading. */
  latestReading: Reading | null | undefined;
  updateSelection(changes: Partial<MapSelection>): void;
  setDaylightPeriod(daylightPeriod: DaylightPeriod | null): void;
}

function useAvailableLayers(): HeatLayer[] {
  const { accountStore, fleetStore } = useServices();
  const hasAccount = useStore(accountStore, state => state.user !== null);
  const hasFleet = useStore(fleetStore, state => state.fleet !== null);
  if (!hasAccount) {
    return ['personal'];
  }
  return hasFleet
    ? ['personal', 'fleet', 'community']
    : ['personal', 'community'];
}

function getPeriodLimits(
  { periodDayCount, dateRange }: MapPeriod,
  todayMs: number
): Pick<HeatFilter, 'startTimeMs' | 'endTimeMs'> {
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

/** The user's choice lasts until a survey starts or ends. */
function useDaylightPeriod(
  latestReading: Reading | null | undefined
): [DaylightPeriod, HeatSelection['setDaylightPeriod']] {
  const surveyId = useStore(
    useServices().liveSurveyStore,
    state => state.survey?.id
  );
  const [chosenPeriod, setChosenPeriod] = useState<DaylightPeriod | null>(null);
  useEffect(() => setChosenPeriod(null), [surveyId]);
  const latestPeriod = latestReading
    ? getDaylightPeriod(latestReading.t, latestReading)
    : 'afterDark';
  return [chosenPeriod ?? latestPeriod, setChosenPeriod];
}

export function useHeatSelection(): HeatSelection {
  const { mapSelectionStore, availabilityStore } = useServices();
  const stored = useStore(mapSelectionStore);
  const updateSelection = useUpdateMapSelection();
  const { cellularView, carrier, networkType } = stored;
  const availableLayers = useAvailableLayers();
  const layer = availableLayers.includes(stored.layer)
    ? stored.layer
    : 'personal';

  const firstSupportedType = useStore(availabilityStore, state =>
    SIGNAL_TYPES.find(type => state.signalBlockReasons[type] !== 'notSupported')
  );
  // The community layer holds cellular data only.
  const signalType =
    layer === 'community'
      ? 'cellular'
      : (stored.signalType ?? firstSupportedType ?? 'cellular');
  const { hasCarriers, hasDaylightPeriods, defaultMetric } =
    SIGNAL_DEFINITIONS[signalType];
  const view = hasCarriers ? cellularView : defaultMetric;

  // Finding the top carrier needs every sample of every carrier.
  const hasCarrierFilters = hasCarriers && view !== 'topCarrier';

  const latestReading = useLatestReading(signalType);
  const [daylightPeriod, setDaylightPeriod] = useDaylightPeriod(latestReading);
  const { startTimeMs, endTimeMs } = getPeriodLimits(
    layer === 'personal' ? stored : EMPTY_MAP_FILTERS,
    useStartOfToday()
  );

  const filter = useMemo(
    (): HeatFilter => ({
      metric: getViewMetric(view),
      carrier: hasCarrierFilters ? carrier : null,
      networkType: hasCarrierFilters ? networkType : null,
      daylightPeriod: hasDaylightPeriods ? daylightPeriod : null,
      startTimeMs,
      endTimeMs,
    }),
    [
      view,
      hasCarrierFilters,
      hasDaylightPeriods,
      carrier,
      networkType,
      daylightPeriod,
      startTimeMs,
      endTimeMs,
    ]
  );

  return {
    layer,
    availableLayers,
    signalType,
    cellularView,
    periodDayCount: stored.periodDayCount,
    dateRange: stored.dateRange,
    view,
    filter,
    latestReading,
    updateSelection,
    setDaylightPeriod,
  };
}
