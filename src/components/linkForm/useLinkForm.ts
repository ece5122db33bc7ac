import { useRef, useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Result, ShlinkError } from '../../types/errors';
import type { ShortLink } from '../../types/links';
import type { LinkFormValues } from '../../utils/links/linkFormValues';
import type { LinkFormErrors, ParsedLinkForm } from '../../utils/links/parseLinkForm';
import { createLinkFormResolver, FIELD_NAMES, getRejectedFields } from './linkFormErrors';

export type LinkFormControl = Control<LinkFormValues, unknown, ParsedLinkForm>;

interface LinkFormOptions {
  initialValues: LinkFormValues;
  savedLink: ShortLink | null;
  saveLink: (form: ParsedLinkForm) => Promise<Result<ShortLink>>;
  /** Receives the topmost field that validation or the server refused. */
  onInvalidField: (name: keyof LinkFormErrors) => void;
}

interface LinkFormState {
  form: UseFormReturn<LinkFormValues, unknown, ParsedLinkForm>;
  submitForm: () => Promise<void>;
  /** The failure of the latest request, unless a field shows it. */
  requestError: ShlinkError | null;
  /** The link that the server returned. After that the form accepts no further submit. */
  submittedLink: ShortLink | null;
}

export function useLinkForm({
  initialValues,
  savedLink,
  saveLink,
  onInvalidField,
}: LinkFormOptions): LinkFormState {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: initialValues,
    resolver: createLinkFormResolver(t, savedLink),
    shouldFocusError: false,
  });
  const [requestError, setRequestError] = useState<ShlinkError | null>(null);
  const [submittedLink, setSubmittedLink] = useState<ShortLink | null>(null);
  // A ref, because the second tap of a double tap can arrive before the button renders as busy.
  const isLockedRef = useRef(false);

  function showServerError(error: ShlinkError): void {
    const rejectedFields = getRejectedFields(t, error);
    rejectedFields.forEach(({ name, message }) => form.setError(name, { type: 'server', message }));
    if (rejectedFields[0]) {
      onInvalidField(rejectedFields[0].name);
    } else {
      setRequestError(error);
    }
  }

  async function submitForm(): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setRequestError(null);

    await form.handleSubmit(
      async parsedForm => {
        Keyboard.dismiss();
        const result = await saveLink(parsedForm);
        isLockedRef.current = result.ok;
        if (result.ok) {
          setSubmittedLink(result.value);
        } else {
          showServerError(result.error);
        }
      },
      errors => {
        isLockedRef.current = false;
        onInvalidField(FIELD_NAMES.find(name => errors[name]) ?? 'longUrl');
      },
    )();
  }

  return { form, submitForm, requestError, submittedLink };
}
