import { codeToFetch } from './later-code';

afterEach(() => jest.useRealTimers());

test('code that could not be fetched is asked for again, until it has arrived', async () => {
  jest.useFakeTimers();
  const fetchCode = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  const { load } = codeToFetch(fetchCode.mockResolvedValue({}));

  load();
  await jest.runAllTimersAsync();
  load();

  expect(fetchCode).toHaveBeenCalledTimes(3);
});
