import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacingScale } from '../../styles/spacingScale';
import type { TopLink } from '../../types/statistics';
import { getLinkTitle } from '../../utils/links/getLinkTitle';
import { stripUrlScheme } from '../../utils/urls/urlDisplay';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableOpacity } from '../ui/PressableOpacity';

interface TopLinkRowProps {
  link: TopLink;
  rank: number;
  onPress: () => void;
}

export function TopLinkRow({ link, rank, onPress }: TopLinkRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatCount } = useFormatters();
  const title = getLinkTitle(link);
  const shortUrl = stripUrlScheme(link.shortUrl);
  const countText = (
    <AppText variant="bodyStrong" isTabular style={styles.count}>
      {formatCount(link.totalVisits)}
    </AppText>
  );

  return (
    <PressableOpacity
      aria-label={t('stats.topLinks.row', { rank, title, shortUrl, count: link.totalVisits })}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="bodyStrong" color="textMuted" isTabular style={styles.rank}>
        {rank}
      </AppText>
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="head">
          {shortUrl}
        </AppText>
        {isLargeText && countText}
      </View>
      {!isLargeText && countText}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.xs,
  },
  rank: { minWidth: 20, textAlign: 'center' },
  names: { flex: 1 },
  // A right-to-left title starts at the same edge as its short URL.
  title: { textAlign: 'left' },
  count: { fontWeight: '700' },
});
