import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps): React.JSX.Element {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );
}
