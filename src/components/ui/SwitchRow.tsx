import { Switch, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import { palettes } from '../../styles/palette';
import { GroupRow, type GroupRowProps } from './GroupRow';
import { PressableOpacity } from './PressableOpacity';

interface SwitchRowProps extends Pick<GroupRowProps, 'label' | 'icon' | 'caption'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): React.JSX.Element {
  const { palette } = useAppearance();

  return (
    // The switch alone is the control for a screen reader or a keyboard. A finger can press the whole row.
    <PressableOpacity role={undefined} accessible={false} tabIndex={-1} onPress={() => onValueChange(!value)}>
      <GroupRow
        {...rowProps}
        trailing={
          // The wrapper centers the switch, which aligns itself to the top of a row on iOS.
          <View>
            <Switch
              // Unlike View, Switch does not map `aria-label` to this property on a phone.
              accessibilityLabel={rowProps.label}
              value={value}
              onValueChange={onValueChange}
              trackColor={{ false: palette.neutral, true: palette.accent }}
              thumbColor={palettes.light.background}
              ios_backgroundColor={palette.neutral}
            />
          </View>
        }
      />
    </PressableOpacity>
  );
}
