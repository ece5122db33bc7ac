import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { stripUrlScheme } from '../../utils/urls/urlDisplay';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface RuleSummaryProps {
  descriptions: string[];
  longUrl: string;
}

export function RuleSummary({ descriptions, longUrl }: RuleSummaryProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      {descriptions.map((description, index) => (
        <AppText key={index} variant="bodyStrong" numberOfLines={3}>
          {description}
        </AppText>
      ))}
      <View style={styles.destination}>
        <Icon name="arrow-forward" size={16} color="textMuted" />
        <AppText color="textMuted" numberOfLines={2} style={styles.url}>
          {stripUrlScheme(longUrl)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacingScale.xs },
  destination: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  url: { flexShrink: 1 },
});
