import { StyleSheet, View } from 'react-native';

import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableOpacity } from './PressableOpacity';

interface DisclosureProps {
  label: string;
  isExpanded: boolean;
  onToggle: () => void;
  children: React.ReactNode;
}

export function Disclosure({ label, isExpanded, onToggle, children }: DisclosureProps): React.JSX.Element {
  return (
    <View>
      <PressableOpacity aria-expanded={isExpanded} onPress={onToggle} style={styles.toggle}>
        <AppText variant="captionStrong" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="textMuted" />
      </PressableOpacity>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  label: { flexShrink: 1 },
  content: { gap: spacingScale.lg },
});
