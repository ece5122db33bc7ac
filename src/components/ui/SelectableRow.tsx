import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';
import { SelectionMark } from './SelectionMark';

interface SelectableRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  caption?: string;
  /** Moves below the labels if it does not fit beside them. */
  badge?: React.ReactNode;
  trailingText?: string;
  /** Rendered beside the pressable area, so it may contain its own buttons. */
  trailing?: React.ReactNode;
  /** Adds the horizontal padding of a row in a `RowGroup`. */
  isInset?: boolean;
}

export function SelectableRow({
  role,
  label,
  isSelected,
  onPress,
  caption,
  badge,
  trailingText,
  trailing,
  isInset = false,
}: SelectableRowProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <PressableOpacity
        role={role}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.touchTarget, isInset && styles.inset, Boolean(trailing) && styles.beforeTrailing]}
      >
        <SelectionMark isSelected={isSelected} />
        <View style={styles.content}>
          <View style={styles.labels}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {label}
            </AppText>
            {caption ? (
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {caption}
              </AppText>
            ) : null}
          </View>
          {badge}
        </View>
        {trailingText ? (
          <AppText variant="caption" color="textMuted">
            {trailingText}
          </AppText>
        ) : null}
      </PressableOpacity>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  touchTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
  inset: { paddingHorizontal: 14 },
  beforeTrailing: { paddingRight: 0 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacingScale.xs },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: 150, minWidth: 0 },
});
