// Dead zones, worst first. Each says what fails, for how long, and where.
import type { Coordinate } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import { useFailedDaysText } from '../../hooks/heatmap/useFailedDaysText';
import type { HeatFilter } from '../../models/heatQuery';
import {
  getCoverageHoleKey,
  type CoverageHole,
} from '../../services/heatmap/coverageHoles';
import {
  getCoverageHoleDetails,
  getCoverageHoleTitle,
} from '../../services/heatmap/describeCoverageHole';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListRow } from '../common/ListRow';
import { SearchableList } from '../common/SearchableList';

interface CoverageHoleRowProps {
  hole: CoverageHole;
  /** Distances and directions are given from here. */
  origin: Coordinate;
  /** Adds the days on which a hole of the personal layer failed under this filter. */
  personalFilter?: HeatFilter;
  onHolePress(hole: CoverageHole): void;
}

interface CoverageHoleListProps extends Omit<CoverageHoleRowProps, 'hole'> {
  /** The title of the screen that a long list opens. */
  title: string;
  holes: CoverageHole[];
}

function CoverageHoleRow({
  hole,
  origin,
  personalFilter,
  onHolePress,
}: CoverageHoleRowProps): ReactElement {
  const formatter = useFormatter();
  const details = getCoverageHoleDetails(hole, origin, formatter);
  const failedDaysText = useFailedDaysText(hole, personalFilter);
  return (
    <ListRow
      leading={<ClassSwatch valueClass={hole.cause} />}
      title={getCoverageHoleTitle(hole, formatter)}
      subtitle={failedDaysText ? `${details}\n${failedDaysText}` : details}
      hasChevron
      onPress={() => onHolePress(hole)}
    />
  );
}

export function CoverageHoleList({
  title,
  holes,
  onHolePress,
  ...rowProps
}: CoverageHoleListProps): ReactElement {
  return (
    <SearchableList
      title={title}
      searchPlaceholder="Carrier or cause"
      items={holes}
      getKey={getCoverageHoleKey}
      getSearchText={hole => `${hole.carrier ?? ''} ${hole.cause.label}`}
      renderRow={(hole, { closeSearch }) => (
        <CoverageHoleRow
          {...rowProps}
          hole={hole}
          onHolePress={() => closeSearch(() => onHolePress(hole))}
        />
      )}
    />
  );
}
