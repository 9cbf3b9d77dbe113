// What two surveys measured at the tapped point or heat cells.
import type { ReactElement } from 'react';

import { formatCount, joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { LocationChange, SurveyComparison } from '../../models/comparison';
import {
  getMedianLevel,
  summarizeChanges,
} from '../../services/comparison/compareLevels';
import {
  describeChangeCounts,
  describeOutage,
  formatDifference,
  formatLevel,
  getChangeClassIndex,
  listChangeClasses,
} from '../../signals/comparison/changeLabels';
import { listSeriesLabels } from '../../signals/comparison/seriesLabels';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SheetHeader } from '../common/SheetHeader';
import { SeriesBadge } from './SeriesBadge';

interface LocationChangeCardProps {
  comparison: SurveyComparison;
  /** Several if the map has merged heat cells. */
  locations: LocationChange[];
  onClose(): void;
}

export function LocationChangeCard({
  comparison,
  locations,
  onClose,
}: LocationChangeCardProps): ReactElement {
  const { series, metric } = comparison;
  const formatter = useFormatter();
  const [{ difference, label, roomName, levels }] = locations;
  const classIndex = getChangeClassIndex(locations[0], comparison);
  const isSingle = locations.length === 1;
  const header = isSingle
    ? {
        title: joinDetails(
          listChangeClasses(comparison)[classIndex].label,
          difference !== null && formatDifference(difference, metric)
        ),
        subtitle: joinDetails(label, roomName) || 'In this square',
      }
    : {
        title: `Median of ${formatCount(locations.length, 'square')}`,
        subtitle: describeChangeCounts(
          summarizeChanges(locations, comparison),
          comparison
        ),
      };
  return (
    <>
      <SheetHeader {...header} onClose={onClose} />
      <ListGroup isInset>
        {listSeriesLabels(series).map((seriesLabel, index) => (
          <ListRow
            key={seriesLabel.letter}
            leading={<SeriesBadge label={seriesLabel} />}
            title={seriesLabel.shortName}
            subtitle={
              isSingle ? describeOutage(levels[index], metric) : undefined
            }
            value={formatLevel(
              getMedianLevel(locations.map(item => item.levels[index])),
              metric,
              formatter
            )}
          />
        ))}
      </ListGroup>
    </>
  );
}
