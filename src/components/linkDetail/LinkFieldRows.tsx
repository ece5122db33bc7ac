import { useTranslation } from 'react-i18next';

import { UNKNOWN_CREATION_DATE } from '../../constants/unknownCreationDate';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useLinkState } from '../../hooks/useLinkState';
import { isShortCodeAddressable } from '../../services/shlink/requestUrl';
import { selectActiveServer } from '../../store/serversSlice';
import type { ShortLink } from '../../types/links';
import { hasServerFeature } from '../../utils/servers/serverFeatures';
import { RedirectRulesRow } from '../redirectRules/RedirectRulesRow';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { VisitLimitRow } from './VisitLimitRow';

interface LinkFieldRowsProps {
  link: ShortLink;
}

export function LinkFieldRows({ link }: LinkFieldRowsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const isExpired = useLinkState(link) === 'expired';
  const server = useAppSelector(selectActiveServer);
  const hasRedirectRules =
    server && hasServerFeature(server.version, 'redirectRules') && isShortCodeAddressable(link.shortCode);

  return (
    <RowGroup>
      <GroupRow
        icon="calendar-outline"
        label={t('linkDetail.fields.created')}
        value={
          link.dateCreated === UNKNOWN_CREATION_DATE
            ? t('linkDetail.fields.unknownDate')
            : formatDate(link.dateCreated)
        }
      />
      {link.validSince !== null && (
        <GroupRow
          icon="play-circle-outline"
          label={t('linkForm.validSince.label')}
          value={formatDateTime(link.validSince)}
        />
      )}
      <GroupRow
        icon="time-outline"
        label={t(isExpired ? 'linkDetail.fields.expired' : 'linkDetail.fields.validUntil')}
        value={link.validUntil === null ? t('linkDetail.fields.noExpiry') : formatDateTime(link.validUntil)}
      />
      <VisitLimitRow link={link} />
      {hasRedirectRules && <RedirectRulesRow link={link} />}
    </RowGroup>
  );
}
