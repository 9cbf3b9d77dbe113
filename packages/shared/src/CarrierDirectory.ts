// Gives each carrier one name. A carrier is a network code (MCC and MNC); the
// names that phones report for it vary with the SIM and the service state.
import { greatest, group, least, rollups, sum } from 'd3-array';

/** The carrier fields of a reading. Each is '' when unknown. */
export interface ReportedCarrier {
  /** MCC followed by MNC, such as `00101`. */
  code: string;
  name: string;
}

/** The number of samples that have one code, name and service state. */
export interface CarrierReport extends ReportedCarrier {
  /** Without service, a phone reports the SIM's name, not the network's. */
  isInService: boolean;
  sampleCount: number;
}

export interface Carrier {
  /** Is '' for a carrier that is known only by name. */
  code: string;
  /** The name to show. It is unique within a directory. */
  name: string;
}

interface CarrierEntry extends Carrier {
  /** The normalized name, without the code that `name` may have appended. */
  baseName: string;
  /** Every normalized name that was reported for this carrier. */
  aliases: string[];
}

/** Returns '' unless both parts are known. */
export function getCarrierCode(network: { mcc: string; mnc: string }): string {
  return network.mcc && network.mnc ? network.mcc + network.mnc : '';
}

/** Formats `00101` as `001-01`. */
export function formatCarrierCode(code: string): string {
  return `${code.slice(0, 3)}-${code.slice(3)}`;
}

/** Returns the name of a carrier that shares its reported name with another. */
export function formatNameWithCode({ name, code }: Carrier): string {
  return `${name} (${formatCarrierCode(code)})`;
}

/** Reverses formatNameWithCode. `code` is '' if `name` does not end in one. */
export function parseNameWithCode(name: string): Carrier {
  const match = /^(.+) \((\d{3})-(\d{2,3})\)$/.exec(name);
  return match
    ? { name: match[1], code: match[2] + match[3] }
    : { name, code: '' };
}

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

/**
 * Selects the name with the most samples, preferring names reported in service.
 * A reported name within it replaces it, because phones add their state to the
 * name, as in "NORTHLINK WiFi Calling".
 */
function selectName(code: string, reports: CarrierReport[]): string {
  const named = reports.filter(
    ({ name }) => name.trim() !== '' && name !== formatCarrierCode(code)
  );
  const inService = named.filter(report => report.isInService);
  // Sorting makes a tie independent of the order of `reports`.
  const sampleCounts = rollups(
    inService.length > 0 ? inService : named,
    sameName => sum(sameName, report => report.sampleCount),
    report => report.name.trim()
  ).sort();
  const mostFrequent = greatest(sampleCounts, ([, count]) => count)?.[0] ?? '';
  const containedNames = sampleCounts
    .map(([name]) => name)
    .filter(name => normalizeName(mostFrequent).includes(normalizeName(name)));
  return (
    least([mostFrequent, ...containedNames], name => name.length) ||
    formatCarrierCode(code)
  );
}

function createEntry(code: string, reports: CarrierReport[]): CarrierEntry {
  const name = selectName(code, reports);
  return {
    code,
    name,
    baseName: normalizeName(name),
    aliases: reports.map(report => normalizeName(report.name)),
  };
}

export class CarrierDirectory {
  private readonly entriesByCode = new Map<string, CarrierEntry>();
  /** The key is a normalized name that identifies exactly one carrier. */
  private readonly entriesByName = new Map<string, CarrierEntry>();

  constructor(reports: CarrierReport[]) {
    const reportsByCode = group(reports, report => report.code);
    for (const [code, sameCode] of reportsByCode) {
      if (code !== '') {
        this.entriesByCode.set(code, createEntry(code, sameCode));
      }
    }
    this.indexAliases();
    this.indexBaseNames();
    this.addCarriersWithoutCode(reportsByCode.get('') ?? []);
    this.entriesByName.delete('');
  }

  /** Finds a carrier by its code or, if `code` is '', by its name in any case. */
  findCarrier({ code, name }: ReportedCarrier): Carrier | null {
    const entry =
      code === ''
        ? this.entriesByName.get(normalizeName(name))
        : this.entriesByCode.get(code);
    return entry ?? null;
  }

  /** Finds a carrier by the name that is shown, or one that was reported. */
  findCarrierByName(name: string): Carrier | null {
    return (
      this.findCarrier({ code: '', name }) ??
      this.findCarrier(parseNameWithCode(name))
    );
  }

  /** Returns null if `reported` has neither a code nor a name. */
  getName(reported: ReportedCarrier): string | null {
    const { code, name } = this.findCarrier(reported) ?? reported;
    return name.trim() || (code === '' ? null : formatCarrierCode(code));
  }

  private indexAliases(): void {
    const aliases = [...this.entriesByCode.values()].flatMap(entry =>
      [...new Set(entry.aliases)].map(alias => ({ alias, entry }))
    );
    for (const [alias, matches] of group(aliases, match => match.alias)) {
      if (matches.length === 1) {
        this.entriesByName.set(alias, matches[0].entry);
      }
    }
  }

  /** A carrier's own name takes precedence over another carrier's alias. */
  private indexBaseNames(): void {
    const entries = this.entriesByCode.values();
    for (const [baseName, matches] of group(entries, entry => entry.baseName)) {
      if (matches.length === 1) {
        this.entriesByName.set(baseName, matches[0]);
      } else {
        for (const entry of matches) {
          entry.name = formatNameWithCode(entry);
        }
      }
    }
  }

  /** A name that matches no code, or several, is a carrier of its own. */
  private addCarriersWithoutCode(reports: CarrierReport[]): void {
    const reportsByName = group(reports, report => normalizeName(report.name));
    for (const [name, sameName] of reportsByName) {
      if (!this.entriesByName.has(name)) {
        this.entriesByName.set(name, createEntry('', sameName));
      }
    }
  }
}
