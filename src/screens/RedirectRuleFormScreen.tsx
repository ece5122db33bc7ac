import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkFormFooter } from '../components/linkForm/LinkFormFooter';
import { ConditionFields } from '../components/redirectRules/ConditionFields';
import { useSaveRule } from '../components/redirectRules/useSaveRule';
import { FormLayout } from '../components/ui/FormLayout';
import { TextField } from '../components/ui/TextField';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../types/navigation';
import type { RedirectRule } from '../types/redirectRules';
import { parseRuleDraft } from '../utils/redirectRules/parseRuleDraft';
import { isSameRule } from '../utils/redirectRules/redirectRules';

const EMPTY_RULE: RedirectRule = { longUrl: '', conditions: [] };

export function RedirectRuleFormScreen({
  navigation,
  route,
}: RootScreenProps<'RedirectRuleForm'>): React.JSX.Element {
  const { t } = useTranslation();
  const { rules, ruleIndex } = route.params;
  const savedRule = ruleIndex === null ? undefined : rules[ruleIndex];
  const [draft, setDraft] = useState(savedRule ?? EMPTY_RULE);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { saveState, saveRule } = useSaveRule(route.params);
  const { status } = saveState;
  const parsedDraft = parseRuleDraft(draft, savedRule);
  const errors = isSubmitted && !parsedDraft.ok ? parsedDraft.error : null;

  useDiscardConfirmation(status !== 'saved' && !isSameRule(draft, savedRule ?? EMPTY_RULE), {
    isSaving: status === 'saving',
  });
  useEffect(() => {
    if (status === 'saved') {
      navigation.goBack();
    }
  }, [navigation, status]);

  function submitDraft(): void {
    setIsSubmitted(true);
    if (parsedDraft.ok) {
      void saveRule(parsedDraft.value);
    }
  }

  function getFooterMessage(): string | undefined {
    if (errors) {
      // The field with the error can be scrolled out of view.
      return t('redirectRules.form.invalid');
    }
    return status === 'conflict' || status === 'ruleConflict' ? t(`redirectRules.form.${status}`) : undefined;
  }

  return (
    <FormLayout
      footer={
        <LinkFormFooter
          error={saveState.status === 'failed' ? saveState.error : null}
          errorMessage={getFooterMessage()}
          offlineMessage={t('redirectRules.form.offline')}
          isBusy={status === 'saving' || status === 'saved'}
          onSave={submitDraft}
        />
      }
    >
      <ConditionFields
        conditions={draft.conditions}
        errors={errors}
        onChange={conditions => setDraft(current => ({ ...current, conditions }))}
      />
      <TextField
        label={t('redirectRules.form.destination')}
        placeholder={t('linkForm.longUrl.placeholder')}
        value={draft.longUrl}
        error={
          errors?.longUrl &&
          t(
            errors.longUrl === 'required'
              ? 'redirectRules.form.destinationRequired'
              : `linkForm.errors.longUrl.${errors.longUrl}`,
          )
        }
        isClearable
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
        returnKeyType="done"
        onChangeText={longUrl => setDraft(current => ({ ...current, longUrl }))}
      />
    </FormLayout>
  );
}
