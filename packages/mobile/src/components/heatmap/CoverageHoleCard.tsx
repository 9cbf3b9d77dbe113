// The coverage hole that is outlined on the map.
import { getGridCellCenter } from '@wavetrail/shared';
import type { ReactElement } from 'react';

import { formatCoordinate, joinDetails } from '../../helpers/formatNumber';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useFailedDaysText } from '../../hooks/heatmap/useFailedDaysText';
import type { HeatFilter } from '../../models/heatQuery';
import type { CoverageHole } from '../../services/heatmap/coverageHoles';
import { getCoverageHoleTitle } from '../../services/heatmap/describeCoverageHole';
import { ShareBar } from '../chart/ShareBar';
import { AppText } from '../common/AppText';
import { SheetHeader } from '../common/SheetHeader';

interface CoverageHoleCardProps {
  hole: CoverageHole;
  personalFilter?: HeatFilter;
  onClose(): void;
}

export function CoverageHoleCard({
  hole,
  personalFilter,
  onClose,
}: CoverageHoleCardProps): ReactElement {
  const { carrier, cause, causeShares, gridCells, zoomLevel } = hole;
  const middleCell = gridCells[Math.floor(gridCells.length / 2)];
  return (
    <>
      <SheetHeader
        title={getCoverageHoleTitle(hole, useFormatter())}
        subtitle={joinDetails(carrier, useFailedDaysText(hole, personalFilter))}
        onClose={onClose}
      />
      {causeShares.length > 1 && <ShareBar shares={causeShares} />}
      <AppText variant="secondary" color="secondaryText">
        {`${cause.meaning}\nAround ${formatCoordinate(getGridCellCenter(middleCell, zoomLevel))}`}
      </AppText>
    </>
  );
}
