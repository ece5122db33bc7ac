import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { loadLink } from '../../store/linkReadThunks';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import type { ShlinkError } from '../../types/errors';
import type { LinkIdentifier } from '../../types/links';
import { getLinkState } from '../../utils/links/getLinkState';
import { getShortCodeError } from '../../utils/links/getShortCodeError';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionError } from '../ui/SectionError';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

/** Shlink or a proxy can also refuse to route a short code with a slash or a dot segment. */
const NOT_FOUND_ERROR_KINDS: ShlinkError['kind'][] = ['linkNotFound', 'linkNotAddressable', 'routeNotFound'];

interface MissingLinkSheetProps {
  identifier: LinkIdentifier;
  title: string;
  onClose: () => void;
}

/** Asks the API whether the link exists, because a disabled link's visits are recorded like a missing one's. */
export function MissingLinkSheet({ identifier, title, onClose }: MissingLinkSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { domain, shortCode } = identifier;
  const {
    data: link,
    error,
    reload,
  } = useRequest(useCallback(signal => loadLink({ domain, shortCode }, signal), [domain, shortCode]));
  const linkState = useAppSelector(() => link && getLinkState(link, Date.now()));
  const shortCodeError = getShortCodeError(shortCode);

  function openCreateForm(): void {
    onClose();
    navigation.navigate('CreateLink', { slug: shortCode, domain });
  }

  function openLink(existingLink: LinkIdentifier): void {
    onClose();
    navigation.navigate('LinkDetail', { domain: existingLink.domain, shortCode: existingLink.shortCode });
  }

  function renderContent(): React.JSX.Element {
    if (error && shortCodeError && NOT_FOUND_ERROR_KINDS.includes(error.kind)) {
      return (
        <>
          <AppText color="textMuted">{t(`missingLinks.status.${shortCodeError}`)}</AppText>
          <Button variant="secondary" label={t('common.close')} onPress={onClose} />
        </>
      );
    }
    if (error?.kind === 'linkNotFound') {
      return (
        <>
          <AppText color="textMuted">{t('missingLinks.status.missing')}</AppText>
          <Button icon="add" label={t('missingLinks.create')} onPress={openCreateForm} />
        </>
      );
    }
    if (error) {
      return <SectionError message={getErrorMessage(t, error)} onRetry={reload} />;
    }
    if (link && linkState) {
      return (
        <>
          <AppText color="textMuted">{t(`missingLinks.status.${linkState}`)}</AppText>
          <Button label={t('missingLinks.open')} onPress={() => openLink(link)} />
        </>
      );
    }
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="90%" />
        <Skeleton width="55%" />
        <Skeleton width="100%" height={metrics.buttonHeight} />
      </SkeletonGroup>
    );
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacingScale.md },
});
