import { useTranslation } from 'react-i18next';

import { MISSING_LINK_DAY_COUNT } from '../../constants/statistics';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { Separator } from '../ui/Separator';

interface MissingLinksSummaryProps {
  totalCount: number;
  sampledCount: number;
  unlistedCount: number;
}

export function MissingLinksSummary({
  totalCount,
  sampledCount,
  unlistedCount,
}: MissingLinksSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();

  return (
    <>
      <Section title={t('common.visitCount', { count: totalCount })} hasSeparator={false}>
        <AppText color="textMuted">{t('missingLinks.summary', { dayCount: MISSING_LINK_DAY_COUNT })}</AppText>
        {sampledCount < totalCount && (
          <AppText variant="captionStrong" color="textMuted">
            {t('missingLinks.partial', { sampledCount: formatCount(sampledCount) })}
          </AppText>
        )}
        {unlistedCount > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('missingLinks.unlisted', { count: unlistedCount })}
          </AppText>
        )}
      </Section>
      <Separator />
    </>
  );
}
