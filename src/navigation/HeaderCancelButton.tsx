import { useTranslation } from 'react-i18next';

import { TextButton } from '../components/ui/TextButton';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { metrics } from '../styles/metrics';

export function HeaderCancelButton(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <TextButton
      label={t('common.cancel')}
      variant="body"
      maxFontSizeMultiplier={metrics.headerMaxFontScale}
      onPress={() => navigation.goBack()}
    />
  );
}
