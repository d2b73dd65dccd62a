/** A browser's `Date` follows the device from zone to zone. */
export const deviceZone = (): string | null => null;
