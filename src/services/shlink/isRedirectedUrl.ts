const URL_PATTERN = /^(https?):\/\/([^/?#]*)([^?#]*)/i;

interface UrlParts {
  scheme: string;
  host: string;
  path: string;
}

function splitUrl(url: string): UrlParts {
  const [, scheme = '', host = '', path = ''] = URL_PATTERN.exec(url.toLowerCase()) ?? [];
  return { scheme, host, path };
}

/**
 * XMLHttpRequest reveals a followed redirect only through `responseURL`. The network stack may re-encode
 * the query and converts an international host name to Punycode, so neither is compared.
 */
export function isRedirectedUrl(requestUrl: string, responseUrl: string): boolean {
  const request = splitUrl(requestUrl);
  const response = splitUrl(responseUrl);
  const isAsciiHost = /^[\w.:[\]-]+$/.test(request.host);
  return (
    request.scheme !== response.scheme ||
    request.path !== response.path ||
    (isAsciiHost && request.host !== response.host)
  );
}
