// Keeps a changing list of transmitters in one order for a while.
import { sort } from 'd3-array';
import { useState } from 'react';

import type { RadioDetail } from '../../models/reading';

/** Returns `radioDetails` in the order they had when `orderKey` last changed. */
export function useStableOrder<Detail extends RadioDetail>(
  radioDetails: Detail[],
  orderKey: unknown
): Detail[] {
  const [ordering, setOrdering] = useState({ orderKey, radioDetails });
  const isFirstList =
    ordering.radioDetails.length === 0 && radioDetails.length > 0;
  if (ordering.orderKey !== orderKey || isFirstList) {
    setOrdering({ orderKey, radioDetails });
  }
  const indexes = new Map(
    ordering.radioDetails.map(({ transmitterId }, index) => [
      transmitterId,
      index,
    ])
  );
  return sort(
    radioDetails,
    ({ transmitterId }) => indexes.get(transmitterId) ?? indexes.size
  );
}
