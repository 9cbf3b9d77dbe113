// How each point measurement of two surveys changed, the worst change first.
import { sort } from 'd3-array';
import type { ReactElement } from 'react';

import { joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { LocationChange, SurveyComparison } from '../../models/comparison';
import {
  formatChange,
  getChangeScore,
} from '../../signals/comparison/changeLabels';
import { formatLevelSequence } from '../../signals/comparison/roomRows';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';
import { Section } from '../common/Section';
import { ChangeBadge } from './ChangeBadge';

interface PointChangeSectionProps {
  comparison: SurveyComparison;
}

function getTitle({ label, roomName }: LocationChange): string {
  return joinDetails(label, roomName);
}

export function PointChangeSection({
  comparison,
}: PointChangeSectionProps): ReactElement | null {
  const { basis, pairs, locations, metric } = comparison;
  const formatter = useFormatter();
  if (
    basis !== 'pointMeasurements' ||
    pairs.length > 1 ||
    locations.length === 0
  ) {
    return null;
  }
  return (
    <Section title="Spots">
      <SearchableList
        title="Spots"
        searchPlaceholder="Spot or room"
        items={sort(pairs[0].locations, location =>
          getChangeScore(location, comparison)
        )}
        getKey={location => location.key}
        getSearchText={getTitle}
        renderRow={location => (
          <ListRow
            title={getTitle(location)}
            subtitle={formatLevelSequence(location.levels, metric, formatter)}
            trailing={
              <ChangeBadge
                change={location.change}
                label={formatChange(location, comparison)}
              />
            }
          />
        )}
      />
    </Section>
  );
}
