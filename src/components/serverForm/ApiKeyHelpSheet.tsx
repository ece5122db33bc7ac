import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ShellCommand } from './ShellCommand';

const GENERATE_KEY_COMMAND = 'shlink api-key:generate';

interface ApiKeyHelpSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ApiKeyHelpSheet({ isOpen, onClose }: ApiKeyHelpSheetProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('servers.keyHelp.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText>{t('servers.keyHelp.direct')}</AppText>
      <ShellCommand command={GENERATE_KEY_COMMAND} />
      <AppText>{t('servers.keyHelp.docker')}</AppText>
      <ShellCommand command={`docker exec -it my_shlink ${GENERATE_KEY_COMMAND}`} />
      <AppText color="textMuted">{t('servers.keyHelp.result')}</AppText>
    </Sheet>
  );
}
