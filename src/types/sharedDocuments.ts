/** The JSON documents that the widgets and the iOS share extension decode in Swift and Kotlin. */

export interface SharedServer {
  id: string;
  name: string;
  baseUrl: string;
  apiKeyRef: string;
}

export interface WidgetLink {
  /** The link's title, or its long URL without the scheme if it has none. */
  title: string;
  shortUrl: string;
  visits: number;
}

export interface WidgetSnapshot {
  /** A widget ignores a snapshot whose `serverId` differs from the shared server's `id`. */
  serverId: string;
  total: number;
  human: number;
  bot: number;
  /** At most three links, most visited first. */
  top: WidgetLink[];
  /** UTC with whole seconds, such as `2030-01-01T10:00:00Z`. */
  updatedAt: string;
}
