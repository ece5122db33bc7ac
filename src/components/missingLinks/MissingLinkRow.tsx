import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLink } from '../../store/linkSelectors';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { getLinkState } from '../../utils/links/getLinkState';
import type { MissingLink } from '../../utils/visits/groupMissingLinkVisits';
import { LinkStateBadge } from '../links/LinkStateBadge';
import { ShortUrlText } from '../links/ShortUrlText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { PressableOpacity } from '../ui/PressableOpacity';

interface MissingLinkRowProps {
  missingLink: MissingLink;
  shortUrl: string;
  onPress: () => void;
}

export function MissingLinkRow({ missingLink, shortUrl, onPress }: MissingLinkRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormatters();
  const { shortCode, visitCount, lastVisitedAtMs } = missingLink;
  const linkState = useAppSelector(state => {
    const savedLink = selectLink(state, missingLink);
    return savedLink && getLinkState(savedLink, Date.now());
  });

  return (
    <PressableOpacity onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <ShortUrlText
          link={{ shortUrl, shortCode }}
          hostVariant="body"
          slugVariant="bodyStrong"
          isAccessible={false}
        />
        <AppText variant="caption" color="textMuted">
          {t('missingLinks.lastVisit', { time: formatDateTime(lastVisitedAtMs) })}
        </AppText>
        {linkState && (
          <View style={styles.badge}>
            {linkState === 'active' ? (
              <Badge label={t('missingLinks.exists')} tone="success" icon="checkmark-circle" />
            ) : (
              <LinkStateBadge state={linkState} />
            )}
          </View>
        )}
      </View>
      <AppText
        variant="bodyStrong"
        isTabular
        accessibilityLabel={t('common.visitCount', { count: visitCount })}
      >
        {formatCount(visitCount)}
      </AppText>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: metrics.screenMargin,
    paddingVertical: spacingScale.md,
  },
  texts: { flex: 1, gap: 2 },
  badge: { flexDirection: 'row', marginTop: spacingScale.xs },
});
