import { StyleSheet, View } from 'react-native';

import { metrics } from '../../styles/metrics';
import type { ColorName } from '../../styles/palette';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableOpacity } from './PressableOpacity';

export interface GroupRowProps {
  label: string;
  icon?: IconName;
  iconSize?: number;
  caption?: string;
  value?: string;
  valueColor?: ColorName;
  /** Drawn before `value`, and moves below the label with it. */
  valueAccessory?: React.ReactNode;
  trailing?: React.ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  tone?: 'accent' | 'danger';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function GroupRow({
  label,
  icon,
  iconSize,
  caption,
  value,
  valueColor = 'textMuted',
  valueAccessory,
  trailing,
  onPress,
  hasChevron = false,
  tone,
  isDisabled = false,
  accessibilityLabel,
}: GroupRowProps): React.JSX.Element {
  const rowStyle = [styles.row, isDisabled && styles.disabled];
  const content = (
    <>
      {icon && <Icon name={icon} size={iconSize} color={tone ?? 'textMuted'} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText variant={tone ? 'bodyStrong' : 'body'} color={tone}>
            {label}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="textMuted">
              {caption}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <View style={styles.value}>
            {valueAccessory}
            <AppText color={valueColor} style={styles.valueText}>
              {value}
            </AppText>
          </View>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );

  if (!onPress) {
    // Grouping would hide a control in `trailing` or `valueAccessory` from the screen reader.
    return (
      <View accessible={!trailing && !valueAccessory} aria-label={accessibilityLabel} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: 14,
  },
  // A value that does not fit beside the label moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
  labels: { maxWidth: '100%', gap: 2 },
  value: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  valueText: { flexShrink: 1 },
  disabled: { opacity: metrics.disabledOpacity },
});
