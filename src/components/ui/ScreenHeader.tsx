import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  trailing?: React.ReactNode;
}

export function ScreenHeader({ title, trailing }: ScreenHeaderProps): React.JSX.Element {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacingScale.md,
    paddingHorizontal: metrics.screenMargin,
    paddingVertical: spacingScale.xs,
  },
  title: { maxWidth: '100%' },
  // The trailing control narrows, and then moves to its own line, before a one-word title would break.
  trailing: { flexGrow: 1, flexBasis: 72, minWidth: 0, alignItems: 'flex-end' },
});
