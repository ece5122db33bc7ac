import { useAppearance } from '../contexts/AppearanceContext';
import type { Palette } from '../styles/palette';

type StyleFactory<Styles> = (palette: Palette) => Styles;

const stylesByFactory = new WeakMap<StyleFactory<unknown>, Map<Palette, unknown>>();

function getCachedStyles<Styles>(buildStyles: StyleFactory<Styles>, palette: Palette): Styles {
  const stylesByPalette = stylesByFactory.get(buildStyles) ?? new Map<Palette, unknown>();
  if (!stylesByPalette.has(palette)) {
    stylesByPalette.set(palette, buildStyles(palette));
    stylesByFactory.set(buildStyles, stylesByPalette);
  }
  return stylesByPalette.get(palette) as Styles;
}

/** Declare `buildStyles` at module level: all instances of a component then share one sheet per palette. */
export function useThemedStyles<Styles>(buildStyles: StyleFactory<Styles>): Styles {
  return getCachedStyles(buildStyles, useAppearance().palette);
}
