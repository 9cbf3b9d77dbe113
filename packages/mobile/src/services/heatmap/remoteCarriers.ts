// Translates carriers between this phone and a remote layer, so that a network
// code has the same name on every layer.
import {
  formatNameWithCode,
  parseNameWithCode,
  type CarrierDirectory,
  type HeatResult,
} from '@wavetrail/shared';

/** Adds the code to a filter's carrier, which the server may name differently. */
export function getRemoteCarrierFilter(
  name: string | null,
  directory: CarrierDirectory
): string | null {
  const carrier = name === null ? null : directory.findCarrierByName(name);
  // A name that is only an alias on this phone belongs to the remote layer.
  return carrier?.code && carrier.name === name
    ? formatNameWithCode({ ...parseNameWithCode(name), code: carrier.code })
    : name;
}

function getLocalName(
  remoteName: string,
  code: string,
  directory: CarrierDirectory
): string {
  const sameNameCarrier = directory.findCarrierByName(remoteName);
  const hasSameName =
    sameNameCarrier?.name.toLowerCase() === remoteName.toLowerCase();
  if (code === '') {
    return hasSameName ? sameNameCarrier.name : remoteName;
  }
  const carrier = directory.findCarrier({ code, name: remoteName });
  if (carrier) {
    return carrier.name;
  }
  return hasSameName && sameNameCarrier.code !== ''
    ? formatNameWithCode({ name: remoteName, code })
    : remoteName;
}

/** Maps each remote name to a distinct name to show. */
function mapToLocalNames(
  { carriers, carrierCodes = {} }: HeatResult,
  directory: CarrierDirectory
): Map<string | null, string> {
  const codesByName = new Map(Object.entries(carrierCodes));
  const candidates = carriers.map(remoteName => {
    const code = codesByName.get(remoteName) ?? '';
    return {
      remoteName,
      code,
      name: getLocalName(remoteName, code, directory),
    };
  });
  return new Map(
    candidates.map(candidate => {
      const needsCode =
        candidate.code !== '' &&
        candidates.some(
          other => other !== candidate && other.name === candidate.name
        );
      return [
        candidate.remoteName,
        needsCode ? formatNameWithCode(candidate) : candidate.name,
      ];
    })
  );
}

/** Renames the carriers of `result` whose codes this phone has recorded. */
export function applyLocalCarrierNames(
  result: HeatResult,
  directory: CarrierDirectory
): HeatResult {
  const localNames = mapToLocalNames(result, directory);
  return {
    zoomLevel: result.zoomLevel,
    networkTypes: result.networkTypes,
    carriers: [...localNames.values()].sort(),
    heatCells: result.heatCells.map(heatCell => ({
      ...heatCell,
      breakdown: heatCell.breakdown.map(entry => ({
        ...entry,
        carrier: localNames.get(entry.carrier) ?? entry.carrier,
      })),
    })),
  };
}
