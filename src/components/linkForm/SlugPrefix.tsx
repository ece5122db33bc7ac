import { StyleSheet } from 'react-native';

import { AppText } from '../ui/AppText';

interface SlugPrefixProps {
  text: string;
}

export function SlugPrefix({ text }: SlugPrefixProps): React.JSX.Element {
  return (
    <AppText color="textMuted" numberOfLines={1} ellipsizeMode="middle" style={styles.prefix}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The input beside it has no line height, and only equal line heights share a baseline.
  prefix: { maxWidth: '60%', lineHeight: undefined },
});
