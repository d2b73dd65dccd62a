const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

/** How long to wait after that many failures in a row. The jitter keeps phones from returning all at once. */
export function backoffDelay(failures: number, random: number): number {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
  return Math.round(ceiling * (0.5 + random / 2));
}
