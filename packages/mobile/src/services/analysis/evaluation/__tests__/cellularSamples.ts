// The reading factories and the target that the tests of cellular routes share.
import {
  createCellularReading,
  createNoServiceReading,
} from '../../../../../test/factories';
import { createMinimumTarget } from '../../../../models/target';

export const ANY_NETWORK_TARGET = createMinimumTarget('Calls and texts', -115);

export function bindCellular(value, cellDetail = {}, readingStatus = 'fresh') {
  return () => createCellularReading({ value, cellDetail, readingStatus });
}

export const STRONG = bindCellular(-90);
export const WEAK = bindCellular(-112);
export const STALE = bindCellular(-90, {}, 'stale');
export const ON_3G = bindCellular(-80, { networkType: '3G', rsrp: null });
export const NO_SERVICE = createNoServiceReading;
