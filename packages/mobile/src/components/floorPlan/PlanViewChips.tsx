// Chooses what a plan shows: a SIM and a metric, or a network and its access points.
import { sort } from 'd3-array';
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import type { PlanColoring, PlanView } from '../../hooks/floorPlan/usePlanView';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { FollowedSource } from '../../models/followedSource';
import { getSimSlot, isScanType, type Measurement } from '../../models/reading';
import { getRecordedSignalType, type Survey } from '../../models/survey';
import { getDefinitionOfSurvey } from '../../signals/signalDefinitions';
import { ChipRow } from '../common/ChipRow';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionPicker';
import { getMetricOptions } from '../signal/metricOptions';
import { FollowChip } from './FollowChip';

const ACCESS_POINT_OPTION: Option<PlanColoring> = {
  value: 'transmitter',
  label: 'Strongest access point',
  description: 'Which access point a device is likely to use where.',
};

export interface PlanSourceSelection {
  simSlot: number;
  onSimChange(simSlot: number): void;
  onFollow(source: FollowedSource | null): void;
}

interface PlanViewChipsProps extends PlanSourceSelection {
  survey: Survey;
  view: PlanView;
  /** They give the SIMs and transmitters to choose from. */
  measurements: Measurement[];
}

export function PlanViewChips({
  survey,
  view,
  measurements,
  simSlot,
  onSimChange,
  onFollow,
}: PlanViewChipsProps): ReactElement | null {
  const getCarrierName = useCarrierName();
  const signalType = getRecordedSignalType(survey.signalType);
  const { metrics, hasNetworkNames } = getDefinitionOfSurvey(survey);
  const coloringOptions: Option<PlanColoring>[] = [
    ...getMetricOptions(metrics),
    ...(hasNetworkNames ? [ACCESS_POINT_OPTION] : []),
  ];
  const cellDetailsBySlot = new Map(
    measurements
      .filter(measurement => measurement.type === 'cellular')
      .map(measurement => [getSimSlot(measurement), measurement.cellDetail])
  );
  const simOptions = sort(cellDetailsBySlot, ([slot]) => slot).map(
    ([slot, cellDetail]) => ({
      value: slot,
      label: joinDetails(`SIM ${slot}`, getCarrierName(cellDetail)),
    })
  );
  if (coloringOptions.length === 1 && !isScanType(signalType)) {
    return null;
  }
  return (
    <ChipRow>
      {isScanType(signalType) && (
        <FollowChip
          scanType={signalType}
          measurements={measurements}
          followedSource={survey.followedSource}
          onFollow={onFollow}
        />
      )}
      {simOptions.length > 1 && (
        <OptionChip
          title="SIM"
          options={simOptions}
          value={simSlot}
          onChange={onSimChange}
        />
      )}
      {coloringOptions.length > 1 && (
        <OptionChip
          title="Colour by"
          options={coloringOptions}
          value={view.coloring}
          onChange={view.setColoring}
        />
      )}
    </ChipRow>
  );
}
