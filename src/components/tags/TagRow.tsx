import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { textStyles } from '../../styles/textStyles';
import type { TagSummary } from '../../types/links';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Monogram } from '../ui/Monogram';
import { PressableOpacity } from '../ui/PressableOpacity';
import { Skeleton } from '../ui/Skeleton';

interface TagRowProps {
  summary: TagSummary;
  areCountsLoading: boolean;
  onPress: (tag: string) => void;
}

export const TagRow = memo(function TagRow({
  summary,
  areCountsLoading,
  onPress,
}: TagRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { tag, linkCount, totalVisits } = summary;

  return (
    <PressableOpacity onPress={() => onPress(tag)} style={styles.row}>
      <Monogram text={tag} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {tag}
        </AppText>
        {areCountsLoading ? (
          <View style={styles.countPlaceholder}>
            <Skeleton width="45%" />
          </View>
        ) : (
          <AppText variant="caption" color="textMuted" isTabular>
            {t('tags.counts', {
              links: t('common.linkCount', { count: linkCount }),
              visits: t('common.visitCount', { count: totalVisits }),
            })}
          </AppText>
        )}
      </View>
      <Icon name="ellipsis-horizontal" color="textMuted" />
    </PressableOpacity>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: metrics.screenMargin,
    paddingVertical: spacingScale.md,
  },
  texts: { flex: 1, gap: 2 },
  // A right-to-left name stays above its counts.
  name: { textAlign: 'left' },
  countPlaceholder: { height: textStyles.caption.lineHeight, justifyContent: 'center' },
});
