import { useTranslation } from 'react-i18next';

import { DEFAULT_LINK_QUERY } from '../../constants/defaultLinkQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { LinkListState } from '../../hooks/useLinkList';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectLinkQuery } from '../../store/linkSelectors';
import { queryChanged } from '../../store/linksSlice';
import { selectIsOffline } from '../../store/serversSlice';
import { RequestErrorState } from '../servers/RequestErrorState';
import { ScreenState } from '../ui/ScreenState';
import { LinkListSkeleton } from './LinkListSkeleton';

type LinkListPlaceholderProps = Pick<LinkListState, 'status' | 'error'>;

/** Fills the list while it has no rows. */
export function LinkListPlaceholder({ status, error }: LinkListPlaceholderProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { sort } = useAppSelector(selectLinkQuery);
  const isOffline = useAppSelector(selectIsOffline);

  switch (status) {
    case 'loading':
      return <LinkListSkeleton />;
    case 'failed':
      return error && <RequestErrorState error={error} />;
    case 'empty':
      return (
        <ScreenState
          kind="empty"
          icon="link"
          title={t('links.empty.title')}
          message={t('links.empty.message')}
          action={{
            label: t('links.empty.create'),
            icon: 'add',
            isDisabled: isOffline,
            onPress: () => navigation.navigate('CreateLink'),
          }}
        />
      );
    case 'noResults':
      return (
        <ScreenState
          kind="empty"
          icon="search"
          title={t('links.noResults.title')}
          message={isOffline ? t('links.noResults.offlineMessage') : t('links.noResults.message')}
          action={{
            label: t('links.noResults.clear'),
            onPress: () => dispatch(queryChanged({ ...DEFAULT_LINK_QUERY, sort })),
          }}
        />
      );
    case 'ready':
      return null;
  }
}
