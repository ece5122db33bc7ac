import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { Result } from '../../types/errors';
import type { ShortLink } from '../../types/links';
import type { LinkFormValues } from '../../utils/links/linkFormValues';
import type { LinkFormErrors, ParsedLinkForm } from '../../utils/links/parseLinkForm';
import { TagInput } from '../tags/TagInput';
import { Disclosure } from '../ui/Disclosure';
import { FormLayout } from '../ui/FormLayout';
import { LimitFields } from './LimitFields';
import { LinkFormFooter } from './LinkFormFooter';
import { LongUrlField } from './LongUrlField';
import { MoreOptionFields } from './MoreOptionFields';
import { ReadOnlySlugField } from './ReadOnlySlugField';
import { SlugField } from './SlugField';
import { TitleField } from './TitleField';
import { useLinkForm } from './useLinkForm';

interface LinkFormProps {
  initialValues: LinkFormValues;
  /** The link as it was when editing began, or `null` for a new link. */
  savedLink: ShortLink | null;
  saveLink: (form: ParsedLinkForm) => Promise<Result<ShortLink>>;
  /** Called once the form no longer asks before it is left, and not if the user has left already. */
  onSaved: (link: ShortLink) => void;
}

export function LinkForm({ initialValues, savedLink, saveLink, onSaved }: LinkFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isExpanded, setIsExpanded] = useState(
    initialValues.validSince !== null || !initialValues.forwardQuery || initialValues.crawlable,
  );
  const { form, submitForm, requestError, submittedLink } = useLinkForm({
    initialValues,
    savedLink,
    saveLink,
    onInvalidField: revealField,
  });
  const { control, formState, setFocus } = form;

  useDiscardConfirmation(formState.isDirty && submittedLink === null, { isSaving: formState.isSubmitting });
  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (submittedLink) notifySaved(submittedLink);
  }, [submittedLink]);

  function revealField(name: keyof LinkFormErrors): void {
    if (name === 'validSince') setIsExpanded(true);
    if (name === 'validSince' || name === 'validUntil') {
      Keyboard.dismiss();
      scrollViewRef.current?.scrollToEnd();
    } else {
      setFocus(name);
    }
  }

  return (
    <FormLayout
      scrollViewRef={scrollViewRef}
      footer={
        <LinkFormFooter
          error={requestError}
          isBusy={formState.isSubmitting || submittedLink !== null}
          onSave={() => void submitForm()}
        />
      }
    >
      <LongUrlField
        control={control}
        savedUrl={savedLink?.longUrl}
        onNext={() => setFocus(savedLink ? 'title' : 'customSlug')}
      />
      {savedLink ? (
        <ReadOnlySlugField link={savedLink} />
      ) : (
        <SlugField control={control} onNext={() => setFocus('title')} />
      )}
      <TitleField control={control} isNewLink={savedLink === null} onNext={() => setFocus('tags')} />
      <Controller
        control={control}
        name="tags"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TagInput ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} />
        )}
      />
      <LimitFields control={control} />
      <Disclosure
        label={t('common.moreOptions')}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      >
        <MoreOptionFields control={control} />
      </Disclosure>
    </FormLayout>
  );
}
