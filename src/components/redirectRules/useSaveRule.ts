import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { saveRedirectRules } from '../../store/redirectRuleThunks';
import type { ShlinkError } from '../../types/errors';
import type { RootStackParamList } from '../../types/navigation';
import type { RedirectRule } from '../../types/redirectRules';
import { isSameRule, upsertRule } from '../../utils/redirectRules/redirectRules';

type SaveState =
  | { status: 'idle' | 'saving' | 'saved' }
  | { status: 'failed'; error: ShlinkError }
  /** `conflict`: other rules changed on the server. `ruleConflict`: the edited rule did. */
  | { status: 'conflict' | 'ruleConflict' };

interface RuleSaving {
  saveState: SaveState;
  saveRule: (rule: RedirectRule) => Promise<void>;
}

/** After a conflict, the next save applies the rule to the server's current rules. */
export function useSaveRule({ link, rules, ruleIndex }: RootStackParamList['RedirectRuleForm']): RuleSaving {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const showToast = useToast();
  const [target, setTarget] = useState({ rules, ruleIndex });
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });

  function resolveConflict(currentRules: RedirectRule[]): void {
    const editedRule = target.ruleIndex === null ? undefined : target.rules[target.ruleIndex];
    const currentIndex = editedRule ? currentRules.findIndex(rule => isSameRule(rule, editedRule)) : -1;
    setTarget({ rules: currentRules, ruleIndex: currentIndex === -1 ? null : currentIndex });
    setSaveState({ status: editedRule && currentIndex === -1 ? 'ruleConflict' : 'conflict' });
  }

  async function saveRule(rule: RedirectRule): Promise<void> {
    setSaveState({ status: 'saving' });
    const result = await dispatch(
      saveRedirectRules(link, target.rules, upsertRule(target.rules, target.ruleIndex, rule)),
    );
    if (!result.ok) {
      setSaveState({ status: 'failed', error: result.error });
    } else if (result.value.hasConflict) {
      resolveConflict(result.value.currentRules);
    } else {
      haptics.playLightImpact();
      showToast(t('redirectRules.saved'));
      setSaveState({ status: 'saved' });
    }
  }

  return { saveState, saveRule };
}
