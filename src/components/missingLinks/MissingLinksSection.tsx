import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useFocusedRequest } from '../../hooks/useFocusedRequest';
import { useFormatters } from '../../hooks/useFormatters';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { loadMissingLinkVisitCount } from '../../store/missingLinkThunks';
import { selectActiveServer, selectIsDisconnected } from '../../store/serversSlice';
import { hasServerFeature } from '../../utils/servers/serverFeatures';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

/** Renders nothing if the server cannot list visits to missing links. */
export function MissingLinksSection(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const navigation = useRootNavigation();
  const version = useAppSelector(state => selectActiveServer(state)?.version);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const isSupported = version !== undefined && hasServerFeature(version, 'missingLinkVisits');
  const {
    data: visitCount,
    error,
    reload,
  } = useFocusedRequest(isSupported ? loadMissingLinkVisitCount : null);

  if (!isSupported) {
    return null;
  }
  return (
    <Section>
      <RowGroup>
        <GroupRow
          icon="help-circle-outline"
          label={t('missingLinks.title')}
          caption={error ? t('missingLinks.countFailed') : undefined}
          value={visitCount === undefined || error ? undefined : formatCount(visitCount)}
          hasChevron
          onPress={() => navigation.navigate('MissingLinks')}
        />
        {error && !isDisconnected && (
          <GroupRow icon="refresh" tone="accent" label={t('common.retry')} onPress={reload} />
        )}
      </RowGroup>
    </Section>
  );
}
