import type { ShlinkError } from '../types/errors';
import { createI18n } from './createI18n';
import { getErrorMessage } from './getErrorMessage';

const { t } = createI18n('en');

it.each<[ShlinkError, string]>([
  [{ kind: 'keyRejected' }, 'API key rejected'],
  [{ kind: 'serverError' }, 'Server error, try again'],
  [{ kind: 'slugTaken' }, 'That slug is already in use'],
])('translates %j as "%s"', (error, expectedMessage) => {
  expect(getErrorMessage(t, error)).toBe(expectedMessage);
});

it.each<[ShlinkError, RegExp]>([
  [{ kind: 'unreachable', cause: 'network' }, /certificate/],
  [{ kind: 'unreachable', cause: 'timeout' }, /too long/],
  [{ kind: 'redirected' }, /sign-in page.*custom headers/],
  [{ kind: 'invalidResponse' }, /Shlink API/],
  [{ kind: 'serverUnhealthy' }, /database/],
  [{ kind: 'unsupportedVersion', version: '2.6.2' }, /2\.6\.2.*3\.5/],
  [{ kind: 'deletionRefused', threshold: 15 }, /15 or more visits/],
])('names the cause of %j', (error, expectedPattern) => {
  expect(getErrorMessage(t, error)).toMatch(expectedPattern);
});
