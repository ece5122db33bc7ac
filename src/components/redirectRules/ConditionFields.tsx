import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectActiveServer } from '../../store/serversSlice';
import { spacingScale } from '../../styles/spacingScale';
import type { RedirectCondition } from '../../types/redirectRules';
import type { RuleErrors } from '../../utils/redirectRules/parseRuleDraft';
import { AppText } from '../ui/AppText';
import { InlineError } from '../ui/InlineError';
import { AddConditionButton } from './AddConditionButton';
import { ConditionCard } from './ConditionCard';

interface ConditionFieldsProps {
  conditions: RedirectCondition[];
  errors: RuleErrors | null;
  onChange: (conditions: RedirectCondition[]) => void;
}

export function ConditionFields({ conditions, errors, onChange }: ConditionFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const serverVersion = useAppSelector(state => selectActiveServer(state)?.version ?? '');

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="captionStrong">
        {t('redirectRules.form.conditions')}
      </AppText>
      {conditions.map((condition, index) => (
        <ConditionCard
          key={index}
          condition={condition}
          serverVersion={serverVersion}
          errors={errors?.conditions[index]}
          onChange={changed => onChange(conditions.map(item => (item === condition ? changed : item)))}
          onRemove={() => onChange(conditions.filter(item => item !== condition))}
        />
      ))}
      <AddConditionButton
        serverVersion={serverVersion}
        onAdd={type => onChange([...conditions, { type, matchKey: null, matchValue: null }])}
      />
      {errors?.isConditionMissing && <InlineError message={t('redirectRules.form.conditionRequired')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
});
