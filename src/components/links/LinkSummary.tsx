import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLinkState } from '../../hooks/useLinkState';
import { spacingScale } from '../../styles/spacingScale';
import type { ShortLink } from '../../types/links';
import { getLinkTitle } from '../../utils/links/getLinkTitle';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { LinkStateBadge } from './LinkStateBadge';
import { LinkTagLine } from './LinkTagLine';
import { ShortUrlText } from './ShortUrlText';

interface LinkSummaryProps {
  link: ShortLink;
}

/** The three lines of text in a row of the list, which are also the row's name for the screen reader. */
export function LinkSummary({ link }: LinkSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const state = useLinkState(link);
  const formattedCount = useFormatters().formatCount(link.totalVisits);

  return (
    <View style={styles.summary}>
      <AppText variant="bodyStrong" numberOfLines={isLargeText ? 2 : 1} style={styles.title}>
        {getLinkTitle(link)}
      </AppText>
      <ShortUrlText link={link} hostVariant="body" slugVariant="bodyStrong" isAccessible={false} />
      <View style={styles.metadata}>
        <View
          // A flattened view loses its label, and the count would be spoken without its unit.
          collapsable={false}
          role="group"
          aria-label={t('common.visitCount', { count: link.totalVisits })}
          style={styles.visits}
        >
          <Icon name="stats-chart-outline" size={13} />
          <AppText variant="captionStrong" isTabular>
            {formattedCount}
          </AppText>
        </View>
        <LinkStateBadge state={state} />
        {link.tags.length > 0 && (
          <LinkTagLine key={[fontScale, ...link.tags].join()} tags={link.tags} fontScale={fontScale} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 1 },
  // A right-to-left title starts at the same edge as the lines below it.
  title: { textAlign: 'left' },
  metadata: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: spacingScale.xs,
  },
  visits: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
