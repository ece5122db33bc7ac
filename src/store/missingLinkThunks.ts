import {
  countMissingLinkVisits,
  downloadMissingLinkVisits,
} from '../services/shlink/visits/missingLinkVisits';
import type { Result } from '../types/errors';
import type { Page } from '../types/shlinkClient';
import type { Visit } from '../types/visits';
import { runServerRequest } from './runServerRequest';
import type { AppThunk } from './types';

export function loadMissingLinkVisitCount(signal: AbortSignal): AppThunk<Promise<Result<number>>> {
  return runServerRequest(countMissingLinkVisits, { signal, verifiesOutage: true });
}

export function loadMissingLinkVisits(signal: AbortSignal): AppThunk<Promise<Result<Page<Visit>>>> {
  return runServerRequest(downloadMissingLinkVisits, { signal, verifiesOutage: true });
}
