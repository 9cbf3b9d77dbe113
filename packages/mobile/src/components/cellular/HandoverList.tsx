// A survey's handovers in time order. A tap shows where one happened.
import type { Metric } from '@wavetrail/shared';
import { range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { formatTimeWithSeconds } from '../../helpers/formatTime';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { Handover } from '../../signals/cellular/CellularSummarizer';
import {
  describePingPongs,
  describeRadio,
  getServingCellTitle,
} from '../../signals/cellular/servingCellLabels';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import type { ListSearch } from '../common/SearchModal';
import { Section } from '../common/Section';

interface HandoverListProps {
  handovers: Handover[];
  metric: Metric;
  onShowTime?(timeMs: number): void;
}

const TITLE = 'Handovers';
const PING_PONG_LABEL = 'Ping-pong';

function getSearchText({ t, fromCell, toCell, isPingPong }: Handover): string {
  return [
    formatTimeWithSeconds(t),
    ...[fromCell, toCell].flatMap(servingCell => [
      getServingCellTitle(servingCell),
      describeRadio(servingCell),
    ]),
    isPingPong ? PING_PONG_LABEL : '',
  ].join(' ');
}

export function HandoverList({
  handovers,
  metric,
  onShowTime,
}: HandoverListProps): ReactElement {
  const { formatQuantity } = useFormatter();
  // Two handovers of an imported file can share a time, so an index is the key.
  const indexes = useMemo(() => range(handovers.length), [handovers]);

  function describeEnd(
    servingCell: Handover['toCell'],
    value: number | null
  ): string {
    return joinDetails(
      getServingCellTitle(servingCell),
      describeRadio(servingCell),
      value !== null && formatQuantity(metric, value)
    );
  }

  function renderRow(index: number, { closeSearch }: ListSearch): ReactElement {
    const { t, fromCell, toCell, fromValue, toValue, isPingPong } =
      handovers[index];
    return (
      <ListRow
        title={formatTimeWithSeconds(t)}
        titleBadge={
          isPingPong && <Badge tone="warning" label={PING_PONG_LABEL} />
        }
        subtitle={`From ${describeEnd(fromCell, fromValue)}\nTo ${describeEnd(toCell, toValue)}`}
        hasChevron
        onPress={() => closeSearch(() => onShowTime?.(t))}
      />
    );
  }

  return (
    <Section title={TITLE} note={describePingPongs(handovers)}>
      <SearchableList
        title={TITLE}
        searchPlaceholder="Cell ID, time or “ping-pong”"
        items={indexes}
        getKey={String}
        getSearchText={index => getSearchText(handovers[index])}
        renderRow={renderRow}
      />
    </Section>
  );
}
