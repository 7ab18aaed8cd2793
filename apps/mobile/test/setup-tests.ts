import { timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { abortOpenRequests } from './setup-network.js';

configure({ asyncUtilTimeout: 15_000 });

// The query cache's delayed write would otherwise keep the worker alive after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Toasts are global, and their timers would outlive the test.
afterEach(() => act(() => void toast.dismiss()));

// Responses and live updates from the real server arrive outside act(), as they do on a phone.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

afterAll(abortOpenRequests);
