import { StyleSheet } from 'react-native';

/** Sizes in points. Use the heights as `minHeight`, so that a control grows with the text size. */
export const metrics = {
  screenMargin: 16,
  touchTarget: 44,
  buttonHeight: 50,
  inputHeight: 48,
  rowHeight: 52,
  floatingButtonSize: 56,
  monogramSize: 42,
  hairline: StyleSheet.hairlineWidth,
  /** The native header has a fixed height, and its buttons share one line with the title. */
  headerMaxFontScale: 1.3,
  pressedOpacity: 0.6,
  disabledOpacity: 0.45,
} as const;
