import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { MISSING_LINK_DAY_COUNT } from '../../constants/statistics';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { LinkIdentifier } from '../../types/links';
import type { ServerProfile } from '../../types/servers';
import type { Page } from '../../types/shlinkClient';
import type { Visit } from '../../types/visits';
import { getLinkKey } from '../../utils/links/getLinkKey';
import { buildShortUrl } from '../../utils/urls/buildShortUrl';
import { stripUrlScheme } from '../../utils/urls/urlDisplay';
import { groupMissingLinkVisits } from '../../utils/visits/groupMissingLinkVisits';
import { ScreenState } from '../ui/ScreenState';
import { Separator } from '../ui/Separator';
import { MissingLinkRow } from './MissingLinkRow';
import { MissingLinkSheet } from './MissingLinkSheet';
import { MissingLinksSummary } from './MissingLinksSummary';

interface MissingLinkListProps {
  server: ServerProfile;
  visitPage: Page<Visit>;
  isLoading: boolean;
}

export function MissingLinkList({ server, visitPage, isLoading }: MissingLinkListProps): React.JSX.Element {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(isLoading);
  const [selectedLink, setSelectedLink] = useState<LinkIdentifier | null>(null);
  const { baseUrl, domains } = server;
  const { items: visits, totalItemCount } = visitPage;
  const { missingLinks, unlistedVisitCount } = useMemo(
    () => groupMissingLinkVisits(visits, { baseUrl, domains }),
    [visits, baseUrl, domains],
  );

  return (
    <>
      <FlatList
        testID="missing-link-list"
        data={missingLinks}
        keyExtractor={getLinkKey}
        renderItem={({ item }) => (
          <MissingLinkRow
            missingLink={item}
            shortUrl={buildShortUrl(item, server)}
            onPress={() => setSelectedLink(item)}
          />
        )}
        windowSize={7}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          totalItemCount > 0 ? (
            <MissingLinksSummary
              totalCount={totalItemCount}
              sampledCount={visits.length}
              unlistedCount={unlistedVisitCount}
            />
          ) : null
        }
        ListEmptyComponent={
          totalItemCount === 0 ? (
            <ScreenState
              kind="empty"
              tone="success"
              icon="checkmark-done-outline"
              title={t('missingLinks.empty.title')}
              message={t('missingLinks.empty.message', { dayCount: MISSING_LINK_DAY_COUNT })}
            />
          ) : null
        }
      />
      {selectedLink && (
        <MissingLinkSheet
          identifier={selectedLink}
          title={stripUrlScheme(buildShortUrl(selectedLink, server))}
          onClose={() => setSelectedLink(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
