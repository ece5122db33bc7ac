import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';

interface ButtonRowProps {
  children: React.ReactNode;
}

/** A button with `buttonRowStyles.button` shares its line, and moves to the next one before its label wraps. */
export function ButtonRow({ children }: ButtonRowProps): React.JSX.Element {
  return <View style={buttonRowStyles.row}>{children}</View>;
}

export const buttonRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  /** For one of two buttons of equal width. */
  halfButton: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
