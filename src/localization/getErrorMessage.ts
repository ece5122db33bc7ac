import type { TFunction } from 'i18next';

import type { ShlinkError } from '../types/errors';
import { MINIMUM_SERVER_VERSION } from '../utils/servers/serverFeatures';

export function getErrorMessage(t: TFunction, error: ShlinkError): string {
  switch (error.kind) {
    case 'unreachable':
      return t(`errors.${error.cause}`);
    case 'unsupportedVersion':
      return t('errors.unsupportedVersion', {
        version: error.version,
        minimumVersion: MINIMUM_SERVER_VERSION,
      });
    case 'deletionRefused':
      return t('errors.deletionRefused', { count: error.threshold });
    default:
      return t(`errors.${error.kind}`);
  }
}
