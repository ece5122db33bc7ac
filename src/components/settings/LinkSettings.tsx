import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectSettings, settingsChanged } from '../../store/settingsSlice';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function LinkSettings(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const settings = useAppSelector(selectSettings);

  return (
    <RowGroup title={t('settings.links.title')}>
      <SwitchRow
        icon="copy-outline"
        label={t('settings.links.autoCopy')}
        value={settings.autoCopy}
        onValueChange={autoCopy => dispatch(settingsChanged({ autoCopy }))}
      />
      <SwitchRow
        icon="clipboard-outline"
        label={t('settings.links.clipboardDetect')}
        value={settings.clipboardDetect}
        onValueChange={clipboardDetect => dispatch(settingsChanged({ clipboardDetect }))}
      />
      <GroupRow
        icon="pricetags-outline"
        label={t('tags.title')}
        hasChevron
        onPress={() => navigation.navigate('ManageTags')}
      />
    </RowGroup>
  );
}
