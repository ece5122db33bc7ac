import { AppState, Platform } from 'react-native';

import { lifecycle } from './lifecycle';

const RETURN_EVENTS = Platform.select({
  ios: ['inactive', 'background', 'active'],
  default: ['blur', 'background', 'active', 'focus'],
});
const PROMPT_EVENTS = Platform.select({ ios: ['inactive', 'active'], default: ['blur', 'focus'] });

// React Native's Jest preset makes addEventListener a mock function, which records the handlers.
const addEventListener = jest.mocked(AppState.addEventListener);

function emitEvents(events) {
  for (const event of events) {
    const eventType = ['focus', 'blur'].includes(event) ? event : 'change';
    addEventListener.mock.calls
      .filter(([type]) => type === eventType)
      .forEach(([, handler]) => handler(event));
  }
}

beforeEach(() => addEventListener.mockClear());

it.each([
  ['a return from the background', RETURN_EVENTS, 1],
  ['a system prompt', PROMPT_EVENTS, 0],
  ['a return followed by a system prompt', [...RETURN_EVENTS, ...PROMPT_EVENTS], 1],
  ['a return before the app may read the clipboard', RETURN_EVENTS.slice(0, -1), 0],
])('counts the foreground events of %s', (_description, events, expectedCount) => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);

  emitEvents(events);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
