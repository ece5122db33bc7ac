import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import type { RedirectRule } from '../../types/redirectRules';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PressableOpacity } from '../ui/PressableOpacity';
import { RowGroup } from '../ui/RowGroup';
import { RuleSummary } from './RuleSummary';
import { useConditionDescription } from './useConditionDescription';

interface RuleCardProps {
  rule: RedirectRule;
  index: number;
  isLast: boolean;
  isDisabled: boolean;
  onEdit: () => void;
  onMove: (toIndex: number) => void;
  onDelete: () => void;
}

export function RuleCard({
  rule,
  index,
  isLast,
  isDisabled,
  onEdit,
  onMove,
  onDelete,
}: RuleCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const describeCondition = useConditionDescription();
  const position = index + 1;
  const descriptions =
    rule.conditions.length > 0 ? rule.conditions.map(describeCondition) : [t('redirectRules.noConditions')];

  return (
    <RowGroup>
      <PressableOpacity disabled={isDisabled} onPress={onEdit} style={styles.summary}>
        <RuleSummary descriptions={descriptions} longUrl={rule.longUrl} />
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </PressableOpacity>
      <View style={styles.actions}>
        <AppText variant="caption" color="textMuted" isTabular style={styles.position}>
          {t('redirectRules.position', { position })}
        </AppText>
        <IconButton
          icon="arrow-up"
          color="accent"
          label={t('redirectRules.moveUp', { position })}
          isDisabled={isDisabled || index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color="accent"
          label={t('redirectRules.moveDown', { position })}
          isDisabled={isDisabled || isLast}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('redirectRules.deleteRule', { position })}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md, padding: 14 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  position: { flex: 1 },
});
