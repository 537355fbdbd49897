import { reloadAppAsync } from 'expo';
import { createDeviceClock } from './clock';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function launchInTimeZone(timeZone) {
  setTimeZone(timeZone);
  const subscribe = jest.fn();
  const clock = createDeviceClock({ subscribe });
  const [emitState] = subscribe.mock.lastCall;
  return { clock, emitState };
}

beforeEach(() => reloadAppAsync.mockClear());

test('the clock reports the launch time zone after a change', () => {
  const { clock } = launchInTimeZone('Europe/Paris');

  setTimeZone('Asia/Tokyo');

  expect(clock.getTimeZone()).toBe('Europe/Paris');
});

test('entering the foreground in another time zone reloads the app', () => {
  const { emitState } = launchInTimeZone('Europe/Paris');
  setTimeZone('Asia/Tokyo');

  emitState('foreground');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('entering the foreground in the launch time zone does not reload the app', () => {
  const { emitState } = launchInTimeZone('Europe/Paris');

  emitState('foreground');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
