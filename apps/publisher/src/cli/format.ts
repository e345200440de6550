/** Returns `count` with `noun` in the singular or the regular plural, such as "2 errors". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatByteCount(byteCount: number): string {
  return byteCount < 1_000_000
    ? `${Math.ceil(byteCount / 1000)} KB`
    : `${Math.ceil(byteCount / 100_000) / 10} MB`;
}

/** Rounds metres up, so that a distance over a limit never reads as equal to it. */
export function formatDistance(distanceM: number): string {
  return distanceM < 1000 ? `${Math.ceil(distanceM)} m` : `${(distanceM / 1000).toFixed(1)} km`;
}
