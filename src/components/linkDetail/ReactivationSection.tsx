import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useLinkState } from '../../hooks/useLinkState';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { updateLink } from '../../store/linkWriteThunks';
import type { LinkChanges, ShortLink } from '../../types/links';
import { isLinkAtLimit } from '../../utils/links/getLinkState';
import { EXTENSION_DAY_COUNT, getExtendedExpiry, getRaisedLimit } from '../../utils/links/linkReactivation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow, buttonRowStyles } from '../ui/ButtonRow';
import { Section } from '../ui/Section';

type ActionName = 'extend' | 'raiseLimit' | 'removeLimit';

interface ReactivationSectionProps {
  link: ShortLink;
  isDisabled: boolean;
}

/** Renders nothing unless the link is expired or at its limit. */
export function ReactivationSection({
  link,
  isDisabled,
}: ReactivationSectionProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const { formatCount, formatDateTime } = useFormatters();
  const showToast = useToast();
  const state = useLinkState(link);
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);

  if (state === 'active' || state === 'scheduled') {
    return null;
  }
  const isExpired = state === 'expired';
  const isAtLimit = isLinkAtLimit(link);
  const raisedLimit = getRaisedLimit(link);

  async function saveChanges(action: ActionName, changes: LinkChanges, confirmation: string): Promise<void> {
    setPendingAction(action);
    const result = await dispatch(updateLink(link, changes));
    setPendingAction(null);
    if (result.ok) {
      haptics.playLightImpact();
      showToast(confirmation);
    } else if (result.error.kind !== 'cancelled') {
      showToast(getErrorMessage(t, result.error), 'error');
    }
  }

  function extendExpiry(): Promise<void> {
    const validUntil = getExtendedExpiry(new Date());
    return saveChanges(
      'extend',
      { validUntil },
      t('linkDetail.reactivate.extended', { date: formatDateTime(validUntil) }),
    );
  }

  function renderButton(
    action: ActionName,
    label: string,
    runAction: () => Promise<void>,
  ): React.JSX.Element {
    return (
      <Button
        size="compact"
        variant="secondary"
        label={label}
        isBusy={pendingAction === action}
        isDisabled={isDisabled || (pendingAction !== null && pendingAction !== action)}
        onPress={() => void runAction()}
        style={buttonRowStyles.button}
      />
    );
  }

  return (
    <Section>
      <AppText>
        {t(`linkDetail.reactivate.${isExpired && isAtLimit ? 'expiredAndLimitReached' : state}`)}
      </AppText>
      <ButtonRow>
        {isExpired &&
          renderButton(
            'extend',
            t('linkDetail.reactivate.extend', { dayCount: EXTENSION_DAY_COUNT }),
            extendExpiry,
          )}
        {isAtLimit &&
          raisedLimit !== null &&
          renderButton(
            'raiseLimit',
            t('linkDetail.reactivate.raiseLimit', { limit: formatCount(raisedLimit) }),
            () =>
              saveChanges('raiseLimit', { maxVisits: raisedLimit }, t('linkDetail.reactivate.limitRaised')),
          )}
        {isAtLimit &&
          renderButton('removeLimit', t('linkDetail.reactivate.removeLimit'), () =>
            saveChanges('removeLimit', { maxVisits: null }, t('linkDetail.reactivate.limitRemoved')),
          )}
      </ButtonRow>
    </Section>
  );
}
