import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { URL_SCHEMES } from '../constants/identifiers';
import { MAX_INCOMING_TEXT_LENGTH } from '../constants/limits';
import type { RootStackParamList } from '../types/navigation';
import { linkingConfig } from './linkingConfig';

export type DeepLinkTarget =
  | { name: 'Links' | 'Stats' }
  | { name: 'LinkDetail'; params: RootStackParamList['LinkDetail'] }
  | { name: 'CreateLink'; params: RootStackParamList['CreateLink'] };

const DEEP_LINK_PATTERN = new RegExp(`^(?:${URL_SCHEMES.join('|')}):/*([^/?#]*)([^?#]*)(.*)$`, 'is');
const UNENCODED_URL_PARAMETER_PATTERN = /[?&]url=([^%&]*[:/].*)$/s;

/** Returns `null` for a malformed or unknown deep link. It keeps only the documented parameters. */
export function parseDeepLink(deepLink: string): DeepLinkTarget | null {
  const match = deepLink.length <= MAX_INCOMING_TEXT_LENGTH && DEEP_LINK_PATTERN.exec(deepLink.trim());
  if (!match) {
    return null;
  }
  const [, routeName = '', subpath = '', queryAndFragment = ''] = match;
  // A multi-segment short code is one path parameter, whether or not its slashes are encoded.
  const pathParameter = subpath.replace(/^\/|\/$/g, '').replaceAll('/', '%2F');
  const query = queryAndFragment.replace(/#.*/s, '');
  const state = getStateFromPath(`${routeName.toLowerCase()}/${pathParameter}${query}`, linkingConfig);
  const route = state && findFocusedRoute(state);

  switch (route?.name) {
    case 'Links':
    case 'Stats':
      return { name: route.name };
    case 'LinkDetail': {
      const shortCode = getTextParameter(route.params, 'shortCode');
      const domain = getTextParameter(route.params, 'domain')?.toLowerCase() ?? null;
      return shortCode === undefined ? null : { name: 'LinkDetail', params: { shortCode, domain } };
    }
    case 'CreateLink': {
      const url = getUnencodedUrl(queryAndFragment) ?? getTextParameter(route.params, 'url');
      return { name: 'CreateLink', params: { url } };
    }
    default:
      return null;
  }
}

/** An unencoded URL extends to the end of the deep link, so that it keeps its own query and fragment. */
function getUnencodedUrl(queryAndFragment: string): string | undefined {
  const url = UNENCODED_URL_PARAMETER_PATTERN.exec(queryAndFragment)?.[1];
  return url === undefined || isPartlyEncoded(url) ? undefined : url;
}

/** Some encoders escape the `=` and `&` of a URL but not its `:`, `/` and `?`. */
function isPartlyEncoded(url: string): boolean {
  const queryIndex = url.search(/\?|%3F/i);
  return queryIndex !== -1 && /%3D/i.test(url.slice(queryIndex)) && !/[=&#]/.test(url);
}

function getTextParameter(parameters: object | undefined, name: string): string | undefined {
  const value: unknown = parameters && Reflect.get(parameters, name);
  return typeof value === 'string' && value !== '' ? value : undefined;
}
