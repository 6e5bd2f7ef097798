import { onlineManager } from '@tanstack/react-query';
import { startRetryLoop } from '@/api/retryLoop';

let loop;
let secondsOfAttempts;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  secondsOfAttempts = [];
  loop = startRetryLoop(async () => {
    secondsOfAttempts.push(Date.now() / 1000);
    throw new Error('unreachable');
  });
});

afterEach(() => {
  loop.stop();
  vi.useRealTimers();
});

test('the wait doubles, up to 30 seconds', async () => {
  await vi.advanceTimersByTimeAsync(100_000);

  expect(secondsOfAttempts).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('reconnecting tries at once', async () => {
  await vi.advanceTimersByTimeAsync(40_000);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(secondsOfAttempts.at(-1)).toBe(40);
});

test('a stopped loop tries no more', async () => {
  loop.stop();
  await vi.advanceTimersByTimeAsync(100_000);

  expect(secondsOfAttempts).toEqual([0]);
});
