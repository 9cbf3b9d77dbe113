// Lengths on a plan in the user's unit: metres or feet.
import { isInRange } from '@wavetrail/shared';
import { z } from 'zod';

import { parseDecimalInput } from '../../helpers/decimalInput';
import { formatNumber } from '../../helpers/formatNumber';
import { PLAN_SIDE_RANGE_M, type PlanSize } from '../../models/floorPlan';
import { DISTANCE_UNITS } from '../../signals/unitFormatter';
import { useSetting } from '../common/useSetting';

interface PlanUnits {
  unitSymbol: string;
  /** Converts a typed length to metres. */
  lengthSchema: z.ZodType<number, string>;
  formatSize(size: PlanSize): string;
}

export function usePlanUnits(): PlanUnits {
  const [distanceUnit] = useSetting('distanceUnit');
  const { symbol, sizeM } = DISTANCE_UNITS[distanceUnit].small;
  const formatLength = (lengthM: number): string =>
    formatNumber(lengthM / sizeM, 1);
  const { min, max } = PLAN_SIDE_RANGE_M;
  return {
    unitSymbol: symbol,
    lengthSchema: z
      .string()
      .transform(text => parseDecimalInput(text) * sizeM)
      .refine(
        lengthM => isInRange(lengthM, PLAN_SIDE_RANGE_M),
        `Enter a length between ${formatLength(min)} and ${formatLength(max)} ${symbol}.`
      ),
    formatSize: ({ widthM, heightM }) =>
      `${formatLength(widthM)} × ${formatLength(heightM)} ${symbol}`,
  };
}
