// Formats values and distances in the units that the user chose.
import { useMemo } from 'react';

import {
  createUnitFormatter,
  type UnitFormatter,
} from '../../signals/unitFormatter';
import { useSetting } from './useSetting';

export function useFormatter(): UnitFormatter {
  const [lightUnit] = useSetting('lightUnit');
  const [distanceUnit] = useSetting('distanceUnit');
  return useMemo(
    () => createUnitFormatter({ lightUnit, distanceUnit }),
    [lightUnit, distanceUnit]
  );
}
