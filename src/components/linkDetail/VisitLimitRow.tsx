import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { ShortLink } from '../../types/links';
import { isLinkAtLimit } from '../../utils/links/getLinkState';
import { GroupRow } from '../ui/GroupRow';
import { ProgressBar } from '../ui/ProgressBar';

interface VisitLimitRowProps {
  link: ShortLink;
}

export function VisitLimitRow({ link }: VisitLimitRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const label = t('linkDetail.fields.limit');

  if (link.maxVisits === null) {
    return <GroupRow icon="speedometer-outline" label={label} value={t('linkForm.maxVisits.empty')} />;
  }
  return (
    <GroupRow
      icon="speedometer-outline"
      label={label}
      value={t('linkDetail.fields.limitUsage', {
        total: formatCount(link.totalVisits),
        limit: formatCount(link.maxVisits),
      })}
      valueAccessory={
        <ProgressBar
          ratio={link.totalVisits / link.maxVisits}
          label={label}
          tone={isLinkAtLimit(link) ? 'warning' : 'accent'}
          style={styles.bar}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { width: 52 },
});
