import type { ColorScheme } from '../types/settings';

export interface Palette {
  background: string;
  surface: string;
  selectedSegment: string;
  sheetBackground: string;
  backdrop: string;
  text: string;
  textMuted: string;
  separator: string;
  accent: string;
  accentTint: string;
  onAccent: string;
  /** For chart marks only: its contrast is too low for text. */
  botSeries: string;
  success: string;
  successTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  neutral: string;
  seriesColors: readonly [string, string, string, string, string];
}

export type ColorName = Exclude<keyof Palette, 'seriesColors'>;

/** A foreground color that has a matching `<tone>Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    background: '#FFFFFF',
    surface: '#F3F5F8',
    selectedSegment: '#FFFFFF',
    sheetBackground: '#FFFFFF',
    backdrop: '#00000085',
    text: '#0D1520',
    textMuted: '#55626F',
    separator: '#E2E7ED',
    accent: '#0968D0',
    accentTint: '#E7F1FD',
    onAccent: '#FFFFFF',
    botSeries: '#B4620A',
    success: '#13773F',
    successTint: '#E3F5EA',
    warning: '#8F5400',
    warningTint: '#FFF2DB',
    danger: '#C4262E',
    dangerTint: '#FDEBEC',
    neutral: '#C5CDD6',
    seriesColors: ['#0968D0', '#6D45D6', '#0B7A75', '#BE2F72', '#9A5B00'],
  },
  dark: {
    background: '#000000',
    surface: '#15181D',
    selectedSegment: '#2C323A',
    sheetBackground: '#0C0E11',
    backdrop: '#00000085',
    text: '#F2F5F8',
    textMuted: '#98A3AF',
    separator: '#282D34',
    accent: '#55ABFF',
    accentTint: '#0C2238',
    onAccent: '#04121F',
    botSeries: '#F2A541',
    success: '#54D08A',
    successTint: '#0D2818',
    warning: '#F5BE5B',
    warningTint: '#2D2109',
    danger: '#FF7A80',
    dangerTint: '#341114',
    neutral: '#414953',
    seriesColors: ['#55ABFF', '#AE94FF', '#43CFC4', '#FF86BC', '#F2B24E'],
  },
};

export function getTintColor(palette: Palette, tone: Tone): string {
  return palette[`${tone}Tint`];
}
