// Says what an export of heat cells holds, with the filters that select it.
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { WORLD_BOUNDS } from '../../helpers/geometry';
import type { HeatSelection } from '../../hooks/heatmap/useHeatSelection';
import { createHeatFilter } from '../../models/heatQuery';
import {
  METRIC_DISPLAYS,
  SIGNAL_DEFINITIONS,
} from '../../signals/signalDefinitions';
import { AppText } from '../common/AppText';
import { HeadlineCard } from '../common/HeadlineCard';
import { HeatFilterChips } from '../heatmap/HeatFilterChips';
import { SignalTypeTabs } from '../signal/SignalTypeTabs';

interface HeatExportFiltersProps {
  title: string;
  selection: HeatSelection;
  isLimitedToView: boolean;
}

/** The cheapest query that returns a layer's carriers and network types. */
const FILTER_VALUE_QUERY = {
  ...createHeatFilter('rsrp'),
  bounds: WORLD_BOUNDS,
  maxZoomLevel: 0,
};

export function HeatExportFilters({
  title,
  selection,
  isLimitedToView,
}: HeatExportFiltersProps): ReactElement {
  const { heatmapService } = useServices();
  const { layer, filter, signalType, updateSelection } = selection;
  const { data: filterValues = null } = useQuery({
    queryKey: ['heatFilterValues', layer],
    queryFn: ({ signal }) =>
      heatmapService.loadHeatmap({ layer, query: FILTER_VALUE_QUERY }, signal),
  });
  const { label } = METRIC_DISPLAYS[filter.metric];
  const figures = SIGNAL_DEFINITIONS[signalType].hasCarriers
    ? `${label} by carrier`
    : label;
  const area = isLimitedToView ? 'the squares in view' : 'all squares';
  return (
    <>
      <HeadlineCard>
        <AppText role="heading" variant="title" color="headlineText">
          {title}
        </AppText>
        <AppText color="headlineSecondaryText">
          {`${figures}, for ${area} that match the choices below.`}
        </AppText>
      </HeadlineCard>
      {layer !== 'community' && filter.surveyId === null && (
        <SignalTypeTabs
          value={signalType}
          onChange={value => updateSelection({ signalType: value })}
        />
      )}
      <HeatFilterChips
        selection={selection}
        heatResult={filterValues}
        isWrapped
      />
    </>
  );
}
