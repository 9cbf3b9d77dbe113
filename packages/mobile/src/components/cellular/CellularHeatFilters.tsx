// The Map's chips for the cellular metric, the carrier and the network type.
import { CELLULAR_METRICS, type NetworkType } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { NETWORK_TYPE_LABELS } from '../../signals/labels';
import type { MapSelection } from '../../stores/mapSelectionStore';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionPicker';
import type { HeatFilterProps } from '../heatmap/HeatFilterProps';
import { getMetricOptions } from '../signal/metricOptions';

const VIEW_OPTIONS: Option<MapSelection['cellularView']>[] = [
  {
    value: 'topCarrier',
    label: 'Best carrier',
    description: 'The carrier with the best coverage in each square.',
  },
  ...getMetricOptions(CELLULAR_METRICS),
  {
    value: 'networkType',
    label: 'Dominant network',
    description: 'The network type that served the phone most often.',
  },
];

/** Keeps `selected` among the options after its readings have been deleted. */
function includeSelected<Value>(
  values: Value[],
  selected: Value | null
): Value[] {
  return selected === null || values.includes(selected)
    ? values
    : [...values, selected];
}

export function CellularHeatFilters({
  selection,
  heatResult,
}: HeatFilterProps): ReactElement {
  const { filter, updateSelection } = selection;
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
    <>
      <OptionChip
        title="Metric"
        options={VIEW_OPTIONS}
        value={selection.cellularView}
        onChange={cellularView => updateSelection({ cellularView })}
      />
      {selection.cellularView !== 'topCarrier' && (
        <>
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
    </>
  );
}
