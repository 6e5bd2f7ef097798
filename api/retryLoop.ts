import { focusManager, onlineManager } from '@tanstack/react-query';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export interface RetryLoop {
  /** Tries at once, or straight after the attempt that is under way. */
  wake: () => void;
  stop: () => void;
}

/** Runs `attempt` now and when woken, never twice at once. While it throws, it runs again. */
export function startRetryLoop(attempt: () => Promise<void>): RetryLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitMs = FIRST_WAIT_MS;
  let isRunning = false;
  let isWanted = false;
  let isStopped = false;

  async function run(): Promise<void> {
    isRunning = true;
    while (isWanted && !isStopped) {
      isWanted = false;
      clearTimeout(timer);
      try {
        await attempt();
        waitMs = FIRST_WAIT_MS;
      } catch {
        if (!isStopped) timer = setTimeout(wake, waitMs);
        waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
      }
    }
    isRunning = false;
  }

  function wake(): void {
    isWanted = true;
    if (!isRunning) void run();
  }

  function wakeIf(isBack: boolean): void {
    if (isBack) wake();
  }

  const stopWatchingNetwork = onlineManager.subscribe(wakeIf);
  const stopWatchingFocus = focusManager.subscribe(wakeIf);

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
    stopWatchingNetwork();
    stopWatchingFocus();
  }

  wake();
  return { wake, stop };
}

/** Sends now and after each change to `queue`, with retries. Returns how to stop. */
export function keepSending(
  queue: { subscribe: (listener: () => void) => () => void },
  send: () => Promise<void>,
): () => void {
  const loop = startRetryLoop(send);
  const stopWatchingQueue = queue.subscribe(loop.wake);
  return () => {
    stopWatchingQueue();
    loop.stop();
  };
}
