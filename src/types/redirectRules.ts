export interface RedirectCondition {
  /** A string, not a union: a newer server can return types that the app must send back unchanged. */
  type: string;
  matchKey: string | null;
  matchValue: string | null;
}

/** The server applies the first rule whose conditions all match. */
export interface RedirectRule {
  longUrl: string;
  conditions: RedirectCondition[];
}
