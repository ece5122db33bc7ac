import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkForm } from '../components/linkForm/LinkForm';
import { ScreenState } from '../components/ui/ScreenState';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectLink } from '../store/linkSelectors';
import { updateLink } from '../store/linkWriteThunks';
import type { Result } from '../types/errors';
import type { LinkFields, ShortLink } from '../types/links';
import type { RootScreenProps } from '../types/navigation';
import { isInconclusiveError } from '../utils/isInconclusiveError';
import { getLinkChanges } from '../utils/links/getLinkChanges';
import { getLinkFormValues } from '../utils/links/linkFormValues';
import type { ParsedLinkForm } from '../utils/links/parseLinkForm';

export function EditLinkScreen({ navigation, route }: RootScreenProps<'EditLink'>): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const showToast = useToast();
  const currentLink = useAppSelector(state => selectLink(state, route.params));
  // A sync can update or evict the cached link. Compared with that, untouched fields would count as changes.
  const [initialLink] = useState(currentLink);
  // The server may hold the fields of a failed attempt, so a field that is set back must be sent too.
  const unconfirmedAttemptsRef = useRef<LinkFields[]>([]);

  if (!initialLink) {
    return (
      <ScreenState
        kind="empty"
        icon="unlink-outline"
        title={t('linkDetail.notFound.title')}
        message={t('errors.linkNotFound')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    );
  }

  const saveLink = async (form: ParsedLinkForm): Promise<Result<ShortLink>> => {
    const changes = [initialLink, ...unconfirmedAttemptsRef.current]
      .map(fields => getLinkChanges(fields, form))
      .reduce((allChanges, fieldChanges) => ({ ...allChanges, ...fieldChanges }));
    if (Object.keys(changes).length === 0) {
      return { ok: true, value: initialLink };
    }
    const result = await dispatch(updateLink(currentLink ?? initialLink, changes));
    if (result.ok) {
      haptics.playLightImpact();
      showToast(t('linkForm.updated'));
    } else if (isInconclusiveError(result.error)) {
      unconfirmedAttemptsRef.current.push(form);
    }
    return result;
  };

  return (
    <LinkForm
      initialValues={getLinkFormValues(initialLink)}
      savedLink={initialLink}
      saveLink={saveLink}
      onSaved={() => navigation.goBack()}
    />
  );
}
