// Dead zones, worst first. Each says what fails, for how long, and where.
import { getGridCellKey, type Coordinate } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/common/useFormatter';
import type { CoverageHole } from '../../services/heatmap/coverageHoles';
import {
  getCoverageHoleDetails,
  getCoverageHoleTitle,
} from '../../services/heatmap/describeCoverageHole';
import { ClassSwatch } from '../chart/ClassSwatch';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';

interface CoverageHoleListProps {
  holes: CoverageHole[];
  /** Distances and directions are given from here. */
  origin: Coordinate;
  onHolePress(hole: CoverageHole): void;
}

export function CoverageHoleList({
  holes,
  origin,
  onHolePress,
}: CoverageHoleListProps): ReactElement {
  const formatter = useFormatter();
  return (
    <PagedList
      items={holes}
      renderRow={hole => (
        <ListRow
          key={`${hole.carrier}/${getGridCellKey(hole.gridCells[0])}`}
          leading={<ClassSwatch valueClass={hole.cause} />}
          title={getCoverageHoleTitle(hole, formatter)}
          subtitle={getCoverageHoleDetails(hole, origin, formatter)}
          hasChevron
          onPress={() => onHolePress(hole)}
        />
      )}
    />
  );
}
