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
  prefix: { maxWidth: '60%' },
});
