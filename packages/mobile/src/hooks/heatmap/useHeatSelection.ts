// What the Map screen shows: the stored selection, limited to what applies now.
import {
  getDaylightPeriod,
  SIGNAL_TYPES,
  type DaylightPeriod,
  type SignalType,
} from '@wavetrail/shared';
import { startOfDay, subDays } from 'date-fns';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { HeatFilter, HeatLayer } from '../../models/heatQuery';
import type { Reading } from '../../models/reading';
import {
  getViewMetric,
  type HeatView,
} from '../../services/heatmap/heatClassifier';
import { SIGNAL_DEFINITIONS } from '../../signals/signalDefinitions';
import type { MapSelection } from '../../stores/mapSelectionStore';
import { useLatestReading } from './useLatestReading';
import { useUpdateMapSelection } from './useUpdateMapSelection';

export interface HeatSelection extends Pick<
  MapSelection,
  'layer' | 'cellularView' | 'periodDayCount'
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

export function useHeatSelection(): HeatSelection {
  const { platform, mapSelectionStore, availabilityStore } = useServices();
  const stored = useStore(mapSelectionStore);
  const updateSelection = useUpdateMapSelection();
  const { cellularView, periodDayCount, carrier, networkType } = stored;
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

  const latestReading = useLatestReading(signalType);
  const [chosenPeriod, setDaylightPeriod] = useState<DaylightPeriod | null>(
    null
  );
  const daylightPeriod =
    chosenPeriod ??
    (latestReading
      ? getDaylightPeriod(latestReading.t, latestReading)
      : 'afterDark');

  const startTimeMs =
    layer === 'personal' && periodDayCount !== null
      ? startOfDay(
          subDays(platform.clock.getTimeMs(), periodDayCount - 1)
        ).getTime()
      : null;

  const filter = useMemo(
    (): HeatFilter => ({
      metric: getViewMetric(view),
      carrier: hasCarriers ? carrier : null,
      networkType: hasCarriers ? networkType : null,
      daylightPeriod: hasDaylightPeriods ? daylightPeriod : null,
      startTimeMs,
    }),
    [
      view,
      hasCarriers,
      hasDaylightPeriods,
      carrier,
      networkType,
      daylightPeriod,
      startTimeMs,
    ]
  );

  return {
    layer,
    availableLayers,
    signalType,
    cellularView,
    periodDayCount,
    view,
    filter,
    latestReading,
    updateSelection,
    setDaylightPeriod,
  };
}
