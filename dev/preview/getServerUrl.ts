import { DEFAULT_PORT } from '../server/constants';
import type { LaunchParameters } from './launchParameters';

export function getServerUrl(parameters: LaunchParameters): string {
  return parameters.serverUrl ?? `http://127.0.0.1:${document.body.dataset.serverPort || DEFAULT_PORT}`;
}
