// How each room changed from the first compared survey to the last.
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { SurveyComparison } from '../../models/comparison';
import {
  describeRoomMethod,
  listRoomRows,
} from '../../signals/comparison/roomRows';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import { Section } from '../common/Section';
import { ChangeBadge } from './ChangeBadge';

interface RoomChangeSectionProps {
  comparison: SurveyComparison;
}

export function RoomChangeSection({
  comparison,
}: RoomChangeSectionProps): ReactElement | null {
  const rows = listRoomRows(comparison, useFormatter());
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="Rooms" note={describeRoomMethod(comparison)}>
      <SearchableList
        title="Rooms"
        searchPlaceholder="Room name"
        items={rows}
        getKey={row => row.key}
        getSearchText={row => row.title}
        renderRow={({
          title,
          levels,
          verdicts,
          counts,
          change,
          changeText,
        }) => (
          <ListRow
            title={title}
            subtitle={`${joinDetails(levels, verdicts)}\n${counts}`}
            trailing={
              change && <ChangeBadge change={change} label={changeText} />
            }
          />
        )}
      />
    </Section>
  );
}
