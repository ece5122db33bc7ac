import { useTranslation } from 'react-i18next';

import { TextButton } from '../components/ui/TextButton';
import { useRootNavigation } from '../hooks/useRootNavigation';

export function HeaderCancelButton(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return <TextButton label={t('common.cancel')} variant="body" onPress={() => navigation.goBack()} />;
}
