// The chips that choose the map's metric and filter its readings.
import {
  DAYLIGHT_PERIODS,
  type HeatResult,
  type NetworkType,
} from '@wavetrail/shared';
import type { ReactElement } from 'react';

import type { HeatSelection } from '../../hooks/heatmap/useHeatSelection';
import {
  DAYLIGHT_PERIOD_LABELS,
  NETWORK_TYPE_LABELS,
} from '../../signals/labels';
import type { MapSelection } from '../../stores/mapSelectionStore';
import { ChipRow } from '../common/ChipRow';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionPicker';
import { SegmentedControl } from '../common/SegmentedControl';
import { CELLULAR_METRIC_OPTIONS } from '../signal/metricOptions';

interface HeatFilterChipsProps {
  selection: HeatSelection;
  heatResult: HeatResult | null;
}

const VIEW_OPTIONS: Option<MapSelection['cellularView']>[] = [
  ...CELLULAR_METRIC_OPTIONS,
  {
    value: 'networkType',
    label: 'Dominant network',
    description: 'The network type that served the phone most often.',
  },
];

const PERIOD_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'All' },
  { value: 1, label: 'Today' },
  { value: 7, label: 'Last 7 days' },
];

const DAYLIGHT_OPTIONS = DAYLIGHT_PERIODS.map(value => ({
  value,
  label: DAYLIGHT_PERIOD_LABELS[value],
}));

/** Keeps `selected` on offer after its readings have been deleted. */
function includeSelected<Value>(
  values: Value[],
  selected: Value | null
): Value[] {
  return selected === null || values.includes(selected)
    ? values
    : [...values, selected];
}

export function HeatFilterChips({
  selection,
  heatResult,
}: HeatFilterChipsProps): ReactElement {
  const { signalType, filter, updateSelection } = selection;
  const carrierOptions: Option<string | null>[] = [
    { value: null, label: 'All carriers' },
    ...includeSelected(heatResult?.carriers ?? [], filter.carrier).map(
      value => ({
        value,
        label: value,
      })
    ),
  ];
  const networkOptions: Option<NetworkType | null>[] = [
    { value: null, label: 'All networks' },
    ...includeSelected(heatResult?.networkTypes ?? [], filter.networkType).map(
      value => ({ value, label: NETWORK_TYPE_LABELS[value] })
    ),
  ];

  return (
    <ChipRow>
      {signalType === 'cellular' && (
        <>
          <OptionChip
            title="Metric"
            options={VIEW_OPTIONS}
            value={selection.cellularView}
            onChange={cellularView => updateSelection({ cellularView })}
          />
          <OptionChip
            title="Carrier"
            options={carrierOptions}
            value={filter.carrier}
            onChange={carrier => updateSelection({ carrier })}
          />
          <OptionChip
            title="Network"
            options={networkOptions}
            value={filter.networkType}
            onChange={networkType => updateSelection({ networkType })}
          />
        </>
      )}
      {filter.daylightPeriod !== null && (
        <SegmentedControl
          title="Time of day"
          options={DAYLIGHT_OPTIONS}
          value={filter.daylightPeriod}
          onChange={selection.setDaylightPeriod}
        />
      )}
      {selection.layer === 'personal' && (
        <OptionChip
          title="Period"
          options={PERIOD_OPTIONS}
          value={selection.periodDayCount}
          onChange={periodDayCount => updateSelection({ periodDayCount })}
        />
      )}
    </ChipRow>
  );
}
