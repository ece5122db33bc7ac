import { useTranslation } from 'react-i18next';

import { GroupRow } from '../ui/GroupRow';

interface AddServerRowProps {
  onPress: () => void;
}

export function AddServerRow({ onPress }: AddServerRowProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <GroupRow
      icon="add-circle-outline"
      iconSize={24}
      label={t('servers.add')}
      tone="accent"
      onPress={onPress}
    />
  );
}
