import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// react-query's cache and retry timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms),
  clearInterval: (timer) => clearInterval(timer),
});

// Replies from a real server arrive between a test's steps, where React cannot have an act().
const logError = console.error;
console.error = (...args) => {
  if (!/not wrapped in act|not configured to support act/.test(String(args[0]))) logError(...args);
};
