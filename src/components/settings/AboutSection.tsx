import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { spacingScale } from '../../styles/spacingScale';
import { AppText } from '../ui/AppText';
import { GroupRow } from '../ui/GroupRow';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';

export function AboutSection(): React.JSX.Element {
  const { t } = useTranslation();
  const { appVersion } = useDeviceServices();

  return (
    <RowGroup title={t('settings.about.title')}>
      <View accessible style={styles.privacyRow}>
        <Icon name="shield-checkmark" color="success" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t('settings.about.privacyTitle')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('settings.about.privacyMessage')}
          </AppText>
        </View>
      </View>
      <GroupRow icon="information-circle-outline" label={t('settings.about.version')} value={appVersion} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  privacyRow: { flexDirection: 'row', gap: spacingScale.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
