// Chooses the SIM whose point measurements are shown, in a survey with no path.
import { rollups, sort } from 'd3-array';
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import { usePointMeasurements } from '../../hooks/pointMeasurement/usePointMeasurements';
import { createSignalSample } from '../../models/series';
import { SegmentedControl } from '../common/SegmentedControl';

interface PointSimSwitchProps {
  surveyId: string;
  selectedSimSlot: number;
  onSelect(simSlot: number): void;
}

/** It renders nothing unless there are several SIMs. */
export function PointSimSwitch({
  surveyId,
  selectedSimSlot,
  onSelect,
}: PointSimSwitchProps): ReactElement | null {
  const getCarrierName = useCarrierName();
  const { data: pointMeasurements = [] } = usePointMeasurements(surveyId).query;
  const carrierNames = rollups(
    pointMeasurements.map(({ measurement }) => createSignalSample(measurement)),
    ([firstSample]) => getCarrierName(firstSample),
    sample => sample.simSlot
  );
  const options = sort(carrierNames, ([simSlot]) => simSlot).map(
    ([simSlot, name]) => ({
      value: simSlot,
      label: joinDetails(`SIM ${simSlot}`, name),
    })
  );
  return options.length > 1 ? (
    <SegmentedControl
      title="SIM"
      options={options}
      value={selectedSimSlot}
      onChange={onSelect}
      isFloating
    />
  ) : null;
}
