import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_LINK_QUERY } from '../../constants/defaultLinkQuery';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { queryChanged } from '../../store/linksSlice';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import type { ShortLink } from '../../types/links';
import { isUrlSafeToOpen } from '../../utils/urls/isUrlSafeToOpen';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { PressableOpacity } from '../ui/PressableOpacity';
import { Section } from '../ui/Section';

interface DestinationSectionProps {
  link: ShortLink;
  /** Shown below the tags. */
  children: React.ReactNode;
}

export function DestinationSection({ link, children }: DestinationSectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { linking } = useDeviceServices();
  const showToast = useToast();

  function openDestination(): void {
    if (isUrlSafeToOpen(link.longUrl)) {
      linking.openUrl(link.longUrl).catch(() => showToast(t('linkDetail.destination.failed'), 'error'));
    } else {
      showToast(t('linkDetail.destination.blocked'), 'error');
    }
  }

  function filterByTag(tag: string): void {
    dispatch(queryChanged({ ...DEFAULT_LINK_QUERY, tags: [tag] }));
    navigation.popTo('MainTabs', { screen: 'Links' });
  }

  return (
    <Section
      title={t('linkDetail.destination.title')}
      trailing={
        <IconButton
          icon="open-outline"
          color="accent"
          label={t('linkDetail.destination.open')}
          onPress={openDestination}
          style={styles.openButton}
        />
      }
    >
      <PressableOpacity role="link" onPress={openDestination} style={styles.url}>
        <AppText color="accent" numberOfLines={6}>
          {link.longUrl}
        </AppText>
      </PressableOpacity>
      {link.tags.length > 0 && (
        <View style={styles.tags}>
          {link.tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={t('linkDetail.destination.filterByTag', { tag })}
              onPress={() => filterByTag(tag)}
            />
          ))}
        </View>
      )}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  openButton: { margin: -spacingScale.md },
  url: { minHeight: metrics.touchTarget, justifyContent: 'center', marginVertical: -spacingScale.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacingScale.sm, rowGap: spacingScale.md },
});
