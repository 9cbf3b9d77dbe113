// What a heatmap shows: the user's selection, limited to what applies now.
import {
  getDaylightPeriod,
  SIGNAL_TYPES,
  type DaylightPeriod,
  type SignalType,
} from '@wavetrail/shared';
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
  DEFAULT_MAP_SELECTION,
  type MapPeriod,
  type MapSelection,
} from '../../stores/mapSelectionStore';
import { useLatestReading } from './useLatestReading';
import { usePeriodLimits } from './usePeriodLimits';
import { useUpdateMapSelection } from './useUpdateMapSelection';

/** The parts of a selection that the Map screen does not store. */
type TransientSelection = Partial<
  Pick<HeatFilter, 'daylightPeriod' | 'surveyId'>
>;

/** The selection that a screen other than Map starts with. */
export type HeatPreset = Partial<MapSelection> & TransientSelection;

export interface HeatSelection extends Pick<
  MapSelection,
  'layer' | 'cellularView' | keyof MapPeriod
> {
  availableLayers: HeatLayer[];
  signalType: SignalType;
  view: HeatView;
  filter: HeatFilter;
  /** Reproduces this selection on another screen. */
  preset: HeatPreset;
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

/** The user's choice lasts until a survey starts or ends. */
function useDaylightPeriod(
  latestReading: Reading | null | undefined,
  presetPeriod: DaylightPeriod | null | undefined
): [DaylightPeriod, HeatSelection['setDaylightPeriod']] {
  const surveyId = useStore(
    useServices().liveSurveyStore,
    state => state.survey?.id
  );
  const [selectedPeriod, setSelectedPeriod] = useState<DaylightPeriod | null>(
    null
  );
  useEffect(() => setSelectedPeriod(null), [surveyId]);
  const latestPeriod = latestReading
    ? getDaylightPeriod(latestReading.t, latestReading)
    : 'afterDark';
  return [selectedPeriod ?? presetPeriod ?? latestPeriod, setSelectedPeriod];
}

function useResolvedSelection(
  stored: MapSelection & TransientSelection,
  updateSelection: HeatSelection['updateSelection']
): HeatSelection {
  const { availabilityStore } = useServices();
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
  const [daylightPeriod, setDaylightPeriod] = useDaylightPeriod(
    latestReading,
    stored.daylightPeriod
  );
  const { startTimeMs, endTimeMs } = usePeriodLimits(layer, stored);
  const uploadedBy = layer === 'fleet' ? stored.uploadedBy : null;
  const surveyId = layer === 'fleet' ? (stored.surveyId ?? null) : null;

  const filter = useMemo(
    (): HeatFilter => ({
      metric: getViewMetric(view),
      carrier: hasCarrierFilters ? carrier : null,
      networkType: hasCarrierFilters ? networkType : null,
      daylightPeriod: hasDaylightPeriods ? daylightPeriod : null,
      startTimeMs,
      endTimeMs,
      uploadedBy,
      surveyId,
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
      uploadedBy,
      surveyId,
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
    preset: { ...stored, daylightPeriod },
    latestReading,
    updateSelection,
    setDaylightPeriod,
  };
}

/** The Map screen's selection, which persists. */
export function useHeatSelection(): HeatSelection {
  const stored = useStore(useServices().mapSelectionStore);
  return useResolvedSelection(stored, useUpdateMapSelection());
}

/** A screen's own selection. Changing it leaves the Map screen as it is. */
export function usePresetHeatSelection(preset: HeatPreset): HeatSelection {
  const [state, setState] = useState({ ...DEFAULT_MAP_SELECTION, ...preset });
  return useResolvedSelection(state, changes =>
    setState(previous => ({ ...previous, ...changes }))
  );
}
