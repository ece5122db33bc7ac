import { useTranslation } from 'react-i18next';

import { LinkNotFoundState } from '../components/linkDetail/LinkNotFoundState';
import { RuleList } from '../components/redirectRules/RuleList';
import { RuleListSkeleton } from '../components/redirectRules/RuleListSkeleton';
import { useRedirectRules } from '../components/redirectRules/useRedirectRules';
import { ConnectionNotice } from '../components/servers/ConnectionNotice';
import { RequestErrorState } from '../components/servers/RequestErrorState';
import type { RootScreenProps } from '../types/navigation';

export function RedirectRulesScreen({ route }: RootScreenProps<'RedirectRules'>): React.JSX.Element {
  const { t } = useTranslation();
  const link = route.params;
  const { rules, setRules, error, isLoading } = useRedirectRules(link);

  if (error?.kind === 'linkNotFound') {
    return <LinkNotFoundState shortCode={link.shortCode} />;
  }
  if (!rules) {
    return error ? <RequestErrorState error={error} /> : <RuleListSkeleton />;
  }
  return (
    <>
      <ConnectionNotice error={error} offlineMessage={t('redirectRules.offline')} />
      <RuleList link={link} rules={rules} isLoading={isLoading} onRulesChange={setRules} />
    </>
  );
}
