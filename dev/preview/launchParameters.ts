/** The query parameters of the preview page. */
export interface LaunchParameters {
  /** `fresh` erases the stored state. `connected` also saves the fake server. */
  scenario?: 'fresh' | 'connected';
  /** The URL that launches the app. */
  deepLink?: string;
  /** Opens the share root instead of the app. */
  sharedText?: string;
  /** The fake server's address, if it is not the one that `npm run dev` started. */
  serverUrl?: string;
  clipboardText?: string;
  /** The phone's language, as a BCP 47 tag. */
  language?: string;
  connectivity?: 'offline';
  /** The operation of the key-value storage that fails. */
  storageFailure?: 'read' | 'write';
}

export function formatLaunchQuery(parameters: LaunchParameters): string {
  const entries = Object.entries(parameters).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return `?${new URLSearchParams(entries).toString()}`;
}

export function parseLaunchQuery(query: string): LaunchParameters {
  return Object.fromEntries(new URLSearchParams(query));
}
