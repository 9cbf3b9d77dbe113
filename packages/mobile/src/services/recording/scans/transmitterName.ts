// Cleans the name that a WiFi or BLE scan reports.

/** Hidden networks and fixed-length BLE names are padded with NUL. */
export function normalizeTransmitterName(name: string | null): string | null {
  return name?.replaceAll('\0', '') || null;
}
