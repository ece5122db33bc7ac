import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkForm } from '../components/linkForm/LinkForm';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useCopyLink } from '../hooks/useCopyLink';
import { createLink } from '../store/linkWriteThunks';
import { selectSettings } from '../store/settingsSlice';
import type { Result } from '../types/errors';
import type { ShortLink } from '../types/links';
import type { RootScreenProps, RootStackParamList } from '../types/navigation';
import { getLinkChanges } from '../utils/links/getLinkChanges';
import { DEFAULT_LINK_FIELDS, getLinkFormValues, type LinkFormValues } from '../utils/links/linkFormValues';
import type { ParsedLinkForm } from '../utils/links/parseLinkForm';
import { parseLongUrl } from '../utils/urls/parseLongUrl';

function getInitialValues({
  url = '',
  slug = '',
  domain = null,
}: RootStackParamList['CreateLink'] = {}): LinkFormValues {
  const parsedUrl = parseLongUrl(url);
  return {
    ...getLinkFormValues(DEFAULT_LINK_FIELDS),
    longUrl: parsedUrl.ok ? parsedUrl.value : url,
    customSlug: slug,
    domain,
  };
}

export function CreateLinkScreen({ navigation, route }: RootScreenProps<'CreateLink'>): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const showToast = useToast();
  const copyLink = useCopyLink();
  const formId = useId();
  const isAutoCopyEnabled = useAppSelector(state => selectSettings(state).autoCopy);

  async function saveLink(form: ParsedLinkForm): Promise<Result<ShortLink>> {
    const { longUrl, customSlug, domain } = form;
    const result = await dispatch(
      createLink({ ...getLinkChanges(DEFAULT_LINK_FIELDS, form), longUrl, customSlug, domain }, formId),
    );
    if (result.ok && isAutoCopyEnabled) {
      copyLink(result.value, t('linkForm.createdAndCopied'));
    } else if (result.ok) {
      haptics.playLightImpact();
      showToast(t('linkForm.created'));
    }
    return result;
  }

  return (
    <LinkForm
      initialValues={getInitialValues(route.params)}
      savedLink={null}
      saveLink={saveLink}
      onSaved={({ domain, shortCode }) => navigation.replace('LinkDetail', { domain, shortCode })}
    />
  );
}
