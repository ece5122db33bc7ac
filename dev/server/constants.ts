export const TEST_API_KEY = '7f3c9a52-4be1-4d08-9c6a-2e5d81f0b734';
export const DEFAULT_PORT = 8091;
export const LOOPBACK_ADDRESS = '127.0.0.1';

export const DEFAULT_VERSION = '5.1.9';

export const SIGN_IN_PATH = '/sign-in';

export const FAILURE_MODES = [
  'noResponse',
  'connectionReset',
  'connectionResetMidBody',
  'htmlPage',
  'truncatedJson',
  'redirect',
] as const;

/** The values of `failure` in the control API. */
export const CONTROL_FAILURES = [
  'none',
  '401',
  '403',
  '404',
  '409',
  '429',
  '500',
  '503',
  ...FAILURE_MODES,
] as const;

export type FailureMode = (typeof FAILURE_MODES)[number];
export type ControlFailure = (typeof CONTROL_FAILURES)[number];
