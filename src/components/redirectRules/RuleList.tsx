import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../hooks/useAppStore';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectLink } from '../../store/linkSelectors';
import { selectIsOffline } from '../../store/serversSlice';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import type { LinkIdentifier } from '../../types/links';
import type { RedirectRule } from '../../types/redirectRules';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenState } from '../ui/ScreenState';
import { RuleCard } from './RuleCard';
import { RuleSummary } from './RuleSummary';
import { useRuleListActions } from './useRuleListActions';

interface RuleListProps {
  link: LinkIdentifier;
  rules: RedirectRule[];
  isLoading: boolean;
  onRulesChange: (rules: RedirectRule[]) => void;
}

export function RuleList({ link, rules, isLoading, onRulesChange }: RuleListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const bottomInset = useSafeAreaInsets().bottom;
  const refreshControl = useRefreshControl(isLoading);
  const defaultLongUrl = useAppSelector(state => selectLink(state, link)?.longUrl);
  const isOffline = useAppSelector(selectIsOffline);
  const { isSaving, reorderRule, deleteRule } = useRuleListActions(link, rules, onRulesChange);
  const isDisabled = isOffline || isSaving || isLoading;
  const openForm = (ruleIndex: number | null): void =>
    navigation.navigate('RedirectRuleForm', { link, rules, ruleIndex });
  const addAction = {
    label: t('redirectRules.add'),
    icon: 'add',
    isDisabled,
    onPress: () => openForm(null),
  } as const;

  if (rules.length === 0) {
    return (
      <ScreenState
        kind="empty"
        icon="git-branch-outline"
        title={t('redirectRules.empty.title')}
        message={t('redirectRules.empty.message')}
        action={addAction}
      />
    );
  }
  return (
    <>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <AppText variant="caption" color="textMuted">
          {t('redirectRules.introduction')}
        </AppText>
        {rules.map((rule, index) => (
          <RuleCard
            key={index}
            rule={rule}
            index={index}
            isLast={index === rules.length - 1}
            isDisabled={isDisabled}
            onEdit={() => openForm(index)}
            onMove={toIndex => void reorderRule(index, toIndex)}
            onDelete={() => void deleteRule(rule)}
          />
        ))}
        {defaultLongUrl !== undefined && (
          <View accessible style={styles.fallback}>
            <RuleSummary descriptions={[t('redirectRules.fallback')]} longUrl={defaultLongUrl} />
          </View>
        )}
      </ScrollView>
      <View style={[styles.footer, { marginBottom: bottomInset }]}>
        <Button {...addAction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md, padding: metrics.screenMargin },
  fallback: { flexDirection: 'row', paddingHorizontal: 14, paddingVertical: spacingScale.xs },
  footer: { paddingHorizontal: metrics.screenMargin, paddingVertical: spacingScale.md },
});
