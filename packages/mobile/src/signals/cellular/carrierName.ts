// The name under which a reading's carrier is shown.
import { getCarrierCode, type CarrierDirectory } from '@wavetrail/shared';

import type { CellDetail } from '../../models/cellDetail';
import { getCarrierLabel } from '../labels';

type CarrierFields = Pick<CellDetail, 'carrier' | 'mcc' | 'mnc'>;

export type CarrierNameGetter = (fields: CarrierFields) => string;

export function getCarrierName(
  directory: CarrierDirectory,
  fields: CarrierFields
): string {
  return getCarrierLabel(
    directory.getName({ code: getCarrierCode(fields), name: fields.carrier })
  );
}
