import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { LinkIdentifier } from '../../types/links';
import { GroupRow } from '../ui/GroupRow';
import { useRedirectRules } from './useRedirectRules';

interface RedirectRulesRowProps {
  link: LinkIdentifier;
}

export function RedirectRulesRow({ link: { domain, shortCode } }: RedirectRulesRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatCount } = useFormatters();
  const { rules } = useRedirectRules({ domain, shortCode });

  return (
    <GroupRow
      icon="git-branch-outline"
      label={t('redirectRules.title')}
      value={rules ? formatCount(rules.length) : undefined}
      hasChevron
      onPress={() => navigation.navigate('RedirectRules', { domain, shortCode })}
    />
  );
}
