// Measures the next planned point. It stays after the last one, so that one tap
// too many cannot land on Stop & Save.
import type { ReactElement } from 'react';

import type { PlanMeasuring } from '../../hooks/floorPlan/usePlanMeasuring';
import { Button } from '../common/Button';

interface NextPointButtonProps {
  measuring: PlanMeasuring;
}

export function NextPointButton({
  measuring: { pendingPosition, plannedCount, remainingPoints, measureAt },
}: NextPointButtonProps): ReactElement {
  const nextPoint = remainingPoints.at(0);
  const pointNumber = plannedCount - remainingPoints.length + 1;
  return (
    <Button
      label={
        nextPoint ? `Measure ${pointNumber}/${plannedCount}` : 'All measured'
      }
      isDisabled={!nextPoint}
      isPending={pendingPosition !== null}
      onPress={() => nextPoint && measureAt(nextPoint)}
    />
  );
}
