import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkDetailContent } from '../components/linkDetail/LinkDetailContent';
import { LinkDetailSkeleton } from '../components/linkDetail/LinkDetailSkeleton';
import { LinkNotFoundState } from '../components/linkDetail/LinkNotFoundState';
import { RequestErrorState } from '../components/servers/RequestErrorState';
import { TextButton } from '../components/ui/TextButton';
import { useAppSelector } from '../hooks/useAppStore';
import { useDeleteLink } from '../hooks/useDeleteLink';
import { useRequest } from '../hooks/useRequest';
import { isShortCodeAddressable } from '../services/shlink/requestUrl';
import { loadLink } from '../store/linkReadThunks';
import { selectLink } from '../store/linkSelectors';
import { selectIsOffline } from '../store/serversSlice';
import { metrics } from '../styles/metrics';
import type { ShortLink } from '../types/links';
import type { RootScreenProps } from '../types/navigation';

export function LinkDetailScreen({ navigation, route }: RootScreenProps<'LinkDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { domain, shortCode } = route.params;
  const request = useRequest(
    useCallback(signal => loadLink({ domain, shortCode }, signal), [domain, shortCode]),
  );
  // A server that ignores case can answer with another spelling of the requested code.
  const cachedLink = useAppSelector(state => selectLink(state, request.data ?? route.params));
  const isOffline = useAppSelector(selectIsOffline);
  const deleteLink = useDeleteLink();
  // A deleted link leaves the cache before the screen has closed, and must not turn into "Link not found".
  const [linkInDeletion, setLinkInDeletion] = useState<ShortLink | null>(null);
  const link = linkInDeletion ?? (request.error?.kind === 'linkNotFound' ? undefined : cachedLink);
  const isDeleting = linkInDeletion !== null;
  const isWritable = !isOffline && isShortCodeAddressable(shortCode);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: link ? `/${link.shortCode}` : '',
      headerRight: () =>
        link && (
          <TextButton
            label={t('common.edit')}
            maxFontSizeMultiplier={metrics.headerMaxFontScale}
            isDisabled={!isWritable || isDeleting}
            onPress={() =>
              navigation.navigate('EditLink', { domain: link.domain, shortCode: link.shortCode })
            }
          />
        ),
    });
  }, [isDeleting, isWritable, link, navigation, t]);

  async function deleteAndClose(shownLink: ShortLink): Promise<void> {
    setLinkInDeletion(shownLink);
    const isDeleted = await deleteLink(shownLink);
    if (isDeleted && navigation.isFocused()) {
      navigation.popTo('MainTabs', { screen: 'Links' });
    } else {
      setLinkInDeletion(null);
    }
  }

  if (link) {
    return (
      <LinkDetailContent
        link={link}
        request={request}
        isWritable={isWritable}
        isDeleting={isDeleting}
        onDelete={() => void deleteAndClose(link)}
      />
    );
  }
  if (request.isLoading) {
    return <LinkDetailSkeleton />;
  }
  if (request.error && request.error.kind !== 'linkNotFound') {
    return <RequestErrorState error={request.error} />;
  }
  return <LinkNotFoundState shortCode={shortCode} />;
}
