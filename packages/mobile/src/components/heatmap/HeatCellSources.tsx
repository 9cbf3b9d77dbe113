// Under a heat cell's card: its other metrics, serving cells, surveys and position.
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  formatUtcDate,
  getGridCellBounds,
  getGridCellCenter,
  getGridCellKey,
} from '@wavetrail/shared';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  formatCoordinate,
  formatCount,
  formatShare,
  joinDetails,
} from '../../helpers/formatNumber';
import { formatDate, formatDateTime } from '../../helpers/formatTime';
import { getBoundsSize } from '../../helpers/geometry';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useCarrierName } from '../../hooks/heatmap/useCarrierName';
import type { SelectedHeatCell } from '../../hooks/heatmap/useMapCard';
import type { HeatLayer } from '../../models/heatQuery';
import type {
  ServingCellUse,
  SurveyVisit,
} from '../../services/heatmap/heatCellReadings';
import { describeBand, getBand } from '../../signals/cellular/band';
import { NETWORK_TYPE_LABELS } from '../../signals/labels';
import { METRIC_DISPLAYS } from '../../signals/signalDefinitions';
import { AppText } from '../common/AppText';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryFallback } from '../common/QueryFallback';
import { SearchableList } from '../common/SearchableList';
import { Section } from '../common/Section';
import { StatisticTiles } from '../common/StatisticTiles';
import { SURVEY_TYPE_ICONS } from '../signal/surveyTypeIcons';

/** The server reports only the UTC day. */
function formatLastMeasuredAt(timeMs: number, layer: HeatLayer): string {
  return layer === 'personal'
    ? formatDateTime(timeMs)
    : formatDate(parseISO(formatUtcDate(timeMs)).getTime());
}

interface ServingCellRowProps {
  servingCell: ServingCellUse;
  totalSampleCount: number;
}

function ServingCellRow({
  servingCell,
  totalSampleCount,
}: ServingCellRowProps): ReactElement {
  const getCarrierName = useCarrierName();
  const band = getBand(servingCell);
  return (
    <ListRow
      title={`Cell ID ${servingCell.cellId}`}
      subtitle={joinDetails(
        getCarrierName(servingCell),
        NETWORK_TYPE_LABELS[servingCell.networkType],
        band && describeBand(band)
      )}
      value={formatShare(servingCell.sampleCount / totalSampleCount)}
    />
  );
}

function SurveyVisitSection({
  visits,
}: {
  visits: SurveyVisit[];
}): ReactElement {
  const navigation = useNavigation();
  const title = 'Surveys through this square';
  return (
    <Section title={title}>
      <SearchableList
        title={title}
        searchPlaceholder="Name or date"
        items={visits}
        getKey={visit => visit.id}
        getSearchText={visit => `${visit.name} ${formatDate(visit.timeMs)}`}
        renderRow={(
          { id, name, signalType, timeMs, sampleCount },
          { closeSearch }
        ) => (
          <ListRow
            icon={SURVEY_TYPE_ICONS[signalType]}
            title={name}
            subtitle={joinDetails(
              formatDateTime(timeMs),
              `${formatCount(sampleCount, 'reading')} here`
            )}
            hasChevron
            onPress={() =>
              closeSearch(() =>
                navigation.navigate('SurveyDetail', { surveyId: id, timeMs })
              )
            }
          />
        )}
      />
    </Section>
  );
}

export function HeatCellSources({
  heatmap,
  heatCell,
}: SelectedHeatCell): ReactElement {
  const { heatAnalyzer } = useServices();
  const { formatValue, formatDistance, getUnitSymbol } = useFormatter();
  const { zoomLevel, request } = heatmap;
  const query = useQuery({
    queryKey: ['heatCellSources', zoomLevel, getGridCellKey(heatCell)],
    queryFn: ({ signal }) =>
      heatAnalyzer.loadHeatCellSources(heatmap, heatCell, signal),
  });
  if (!query.data) {
    return <QueryFallback query={query} errorTitle="The details didn’t load" />;
  }
  const { otherMetrics, servingCells, surveyVisits } = query.data;
  const { widthM, heightM } = getBoundsSize(
    getGridCellBounds(heatCell, zoomLevel)
  );
  return (
    <>
      {otherMetrics.length > 0 && (
        <Section title="Other metrics">
          <StatisticTiles
            statistics={otherMetrics.map(
              ({ metric, heatCell: { sum, count } }) => ({
                label: `${METRIC_DISPLAYS[metric].label}, ${getUnitSymbol(metric)}`,
                value: formatValue(metric, sum / count),
              })
            )}
          />
        </Section>
      )}
      {servingCells.length > 0 && (
        <Section title="Main serving cells">
          <ListGroup>
            {servingCells.map((servingCell, index) => (
              <ServingCellRow
                key={index}
                servingCell={servingCell}
                totalSampleCount={heatCell.sampleCount}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {surveyVisits.length > 0 && <SurveyVisitSection visits={surveyVisits} />}
      <AppText variant="secondary" color="secondaryText">
        {`${formatDistance(widthM)} × ${formatDistance(heightM)} at ${formatCoordinate(getGridCellCenter(heatCell, zoomLevel))}`}
        {heatCell.lastMeasuredAt !== null &&
          `\nLast measured ${formatLastMeasuredAt(heatCell.lastMeasuredAt, request.layer)}`}
      </AppText>
    </>
  );
}
