export type ColorScheme = 'light' | 'dark';

export type ThemePreference = 'system' | ColorScheme;

export type Language = 'en' | 'de' | 'es';

export type LanguagePreference = 'system' | Language;

export interface Settings {
  autoCopy: boolean;
  clipboardDetect: boolean;
  theme: ThemePreference;
  language: LanguagePreference;
  /** A hash of the URL that the clipboard banner offered last. */
  lastClipboardOffered: string | null;
}
