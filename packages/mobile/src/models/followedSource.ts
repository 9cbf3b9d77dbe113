// What a WiFi or Bluetooth survey shows and judges instead of each scan's
// strongest transmitter.

/** A network is every access point with that name. Its strongest one counts. */
export type FollowedSource =
  | { kind: 'transmitter'; transmitterId: string; name: string | null }
  | { kind: 'network'; name: string };

export function isFollowed(
  transmitter: { transmitterId: string; name: string | null },
  source: FollowedSource
): boolean {
  return source.kind === 'network'
    ? transmitter.name === source.name
    : transmitter.transmitterId === source.transmitterId;
}
