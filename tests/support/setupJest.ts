import { setMaxListeners } from 'node:events';
import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

import { TOAST_DURATIONS_MS } from '../../src/constants/timeouts';
import { ignoreTimeouts } from './ignoreTimeouts';

// Generous, because a screen waits for real HTTP responses and the machine may be loaded.
configure({ asyncUtilTimeout: 20_000 });

// Each pending request listens to the connection's abort signal, and Node warns above 10 listeners.
setMaxListeners(100);

// On a loaded machine a toast could expire before a test has found it. Fake timers still expire it.
ignoreTimeouts(Object.values(TOAST_DURATIONS_MS));

let consoleOutput: string[] = [];

beforeEach(() => {
  // Responses arrive at any time, as on a phone, so React schedules its own updates outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  consoleOutput = [];
  for (const method of ['log', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleOutput.push(format(...values)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  if (consoleOutput.length > 0) {
    throw new Error(`The test wrote to the console:\n${consoleOutput.join('\n')}`);
  }
});
