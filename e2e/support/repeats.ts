/** The settings to repeat a test in: all of them in `npm run test:full`, and otherwise the first. */
export const repeats = <Setting>(settings: readonly Setting[]): readonly Setting[] =>
  process.env.TEST_FULL ? settings : settings.slice(0, 1);
