import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { saveRedirectRules } from '../../store/redirectRuleThunks';
import type { LinkIdentifier } from '../../types/links';
import type { RedirectRule } from '../../types/redirectRules';
import { moveRule } from '../../utils/redirectRules/redirectRules';
import { stripUrlScheme } from '../../utils/urls/urlDisplay';

interface RuleListActions {
  isSaving: boolean;
  reorderRule: (fromIndex: number, toIndex: number) => Promise<void>;
  deleteRule: (rule: RedirectRule) => Promise<void>;
}

/** Each action saves at once. `setRules` receives only what the server has confirmed. */
export function useRuleListActions(
  link: LinkIdentifier,
  rules: RedirectRule[],
  setRules: (rules: RedirectRule[]) => void,
): RuleListActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dialogs } = useDeviceServices();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);

  async function saveRules(nextRules: RedirectRule[], confirmation: string): Promise<void> {
    setIsSaving(true);
    const result = await dispatch(saveRedirectRules(link, rules, nextRules));
    setIsSaving(false);
    if (result.ok) {
      const { currentRules, hasConflict } = result.value;
      setRules(currentRules);
      showToast(
        hasConflict ? t('redirectRules.listConflict') : confirmation,
        hasConflict ? 'error' : 'success',
      );
    } else if (result.error.kind !== 'cancelled') {
      showToast(getErrorMessage(t, result.error), 'error');
    }
  }

  async function deleteRule(rule: RedirectRule): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('redirectRules.delete.title'),
      message: t('redirectRules.delete.message', { longUrl: stripUrlScheme(rule.longUrl) }),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveRules(
        rules.filter(item => item !== rule),
        t('redirectRules.delete.done'),
      );
    }
  }

  return {
    isSaving,
    reorderRule: (fromIndex, toIndex) =>
      saveRules(moveRule(rules, fromIndex, toIndex), t('redirectRules.reordered')),
    deleteRule,
  };
}
