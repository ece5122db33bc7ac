import type { Result } from '../../types/errors';
import type { ServerStatus } from '../../types/servers';

/** What a request's result proves. `response`: the server is reachable, but the key is untested. */
export type StatusEvidence = 'keyAccepted' | 'keyRejected' | 'response' | 'noResponse' | 'none';

export function getStatusEvidence(result: Result<unknown>): StatusEvidence {
  if (result.ok) {
    return 'keyAccepted';
  }
  switch (result.error.kind) {
    case 'keyRejected':
    case 'credentialsMissing':
      return 'keyRejected';
    case 'unreachable':
      return 'noResponse';
    case 'cancelled':
    case 'linkNotAddressable':
      return 'none';
    default:
      return 'response';
  }
}

export function getNextStatus(status: ServerStatus, evidence: StatusEvidence): ServerStatus {
  switch (evidence) {
    case 'keyAccepted':
      return 'ok';
    case 'keyRejected':
      return 'unauthorized';
    case 'noResponse':
      return 'unreachable';
    case 'response':
      return status === 'unreachable' ? 'ok' : status;
    case 'none':
      return status;
  }
}
