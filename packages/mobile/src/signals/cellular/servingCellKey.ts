// Identifies the serving cell of each sample in a series.
import { getCarrierCode } from '@wavetrail/shared';

import type { SignalSample } from '../../models/series';

/** A cell without an id is known by its PCI, which is unique only on a channel. */
function buildKey(sample: SignalSample): string {
  const network = getCarrierCode(sample) || sample.carrier.toLowerCase();
  return `${network}/${sample.networkType}/${sample.cellId || `pci${sample.pci}/${sample.arfcn}`}`;
}

function hasSameIdentifiers(
  first: SignalSample,
  second: SignalSample
): boolean {
  return (
    first.cellId === second.cellId &&
    first.pci === second.pci &&
    first.arfcn === second.arfcn &&
    first.networkType === second.networkType &&
    first.carrier === second.carrier &&
    first.mcc === second.mcc &&
    first.mnc === second.mnc
  );
}

/** The getter caches its last key, because consecutive samples mostly share a cell. */
export function createServingCellKeyGetter(): (sample: SignalSample) => string {
  let cached: { sample: SignalSample; key: string } | undefined;
  return sample => {
    if (!cached || !hasSameIdentifiers(cached.sample, sample)) {
      cached = { sample, key: buildKey(sample) };
    }
    return cached.key;
  };
}
