import { createSyncScheduler, DEBOUNCE_MILLISECONDS } from './syncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Returns a scheduler whose cycles end with `results` in order, and then as `synced`. */
function createScheduler(...results) {
  const cycleTimes = [];
  const runCycle = jest.fn(async () => {
    cycleTimes.push(Date.now());
    return { condition: 'synced', retryAfterSeconds: null, ...results.shift() };
  });
  return { ...createSyncScheduler(runCycle), runCycle, cycleTimes };
}

const OFFLINE = { condition: 'offline' };

test('a burst of local changes causes one cycle after the last', async () => {
  const { requestCycle, reportLocalChange, cycleTimes } = createScheduler();
  await requestCycle();

  reportLocalChange();
  await jest.advanceTimersByTimeAsync(500);
  reportLocalChange();
  await jest.runAllTimersAsync();

  expect(cycleTimes).toEqual([0, 500 + DEBOUNCE_MILLISECONDS]);
});

test('the delay between retries doubles', async () => {
  const { requestCycle, cycleTimes } = createScheduler(OFFLINE, OFFLINE, OFFLINE);

  await requestCycle();
  await jest.runAllTimersAsync();

  expect(cycleTimes).toEqual([0, 2000, 6000, 14_000]);
});

test('a request does not wait for the backoff', async () => {
  const { requestCycle, cycleTimes } = createScheduler(OFFLINE);
  await requestCycle();

  await requestCycle();

  expect(cycleTimes).toEqual([0, 0]);
});

test('no cycle runs before retryAfterSeconds has passed', async () => {
  const { requestCycle, reportLocalChange, cycleTimes } = createScheduler({
    condition: 'interrupted',
    retryAfterSeconds: 30,
  });
  await requestCycle();

  await requestCycle();
  reportLocalChange();
  await jest.runAllTimersAsync();

  expect(cycleTimes).toEqual([0, 30_000]);
});

test('requests during a cycle cause one more cycle', async () => {
  const { requestCycle, runCycle } = createScheduler();

  await Promise.all([requestCycle(), requestCycle(), requestCycle()]);

  expect(runCycle).toHaveBeenCalledTimes(2);
});

test('the retry of a cycle with maintenance includes it', async () => {
  const { requestCycle, runCycle } = createScheduler(OFFLINE);

  await requestCycle({ includesMaintenance: true });
  await jest.runAllTimersAsync();

  expect(runCycle).toHaveBeenNthCalledWith(2, true);
});

test('nothing is scheduled while signed out', async () => {
  const { requestCycle, reportLocalChange } = createScheduler({ condition: 'signedOut' });
  await requestCycle();

  reportLocalChange();

  expect(jest.getTimerCount()).toBe(0);
});

test('stopping cancels the retry', async () => {
  const { requestCycle, stop } = createScheduler(OFFLINE);
  await requestCycle();

  await stop();

  expect(jest.getTimerCount()).toBe(0);
});
