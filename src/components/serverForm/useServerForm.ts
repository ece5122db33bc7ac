import { useEffect, useRef, useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsNetworkConnected } from '../../store/sessionSlice';
import {
  getServerFormValues,
  type ParsedServerForm,
  type SavedServer,
  type ServerFormValues,
} from '../../utils/servers/parseServerForm';
import { createServerFormResolver, describeSaveError } from './serverFormErrors';
import { useSaveServer } from './useSaveServer';

export type ServerFormControl = Control<ServerFormValues, unknown, ParsedServerForm>;

interface ServerFormOptions {
  savedServer: SavedServer | null;
  /** Called when an error concerns the custom headers or suggests them. */
  revealHeaders: () => void;
  /** Called when the connection test has put an error on the address or the key. */
  revealConnectionFields: () => void;
}

interface ServerFormState {
  form: UseFormReturn<ServerFormValues, unknown, ParsedServerForm>;
  submitForm: () => Promise<void>;
  isSaved: boolean;
}

export function useServerForm({
  savedServer,
  revealHeaders,
  revealConnectionFields,
}: ServerFormOptions): ServerFormState {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { haptics } = useDeviceServices();
  const showToast = useToast();
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const saveServer = useSaveServer(savedServer);
  const form = useForm({
    defaultValues: getServerFormValues(savedServer),
    resolver: createServerFormResolver(t, savedServer),
  });
  const [isSaved, setIsSaved] = useState(false);
  // Also the lock against a double tap, whose second tap can arrive before the button renders as busy.
  const pendingSubmitRef = useRef<AbortController | null>(null);

  useEffect(() => {
    const abortSubmit = (): void => pendingSubmitRef.current?.abort();
    // The attempt to leave already aborts, so that nothing is saved behind the discard dialog.
    const unsubscribe = navigation.addListener('beforeRemove', abortSubmit);
    return () => {
      unsubscribe();
      abortSubmit();
    };
  }, [navigation]);

  async function saveParsedForm(parsedForm: ParsedServerForm, signal: AbortSignal): Promise<void> {
    Keyboard.dismiss();
    const result = await saveServer(parsedForm, signal);
    if (result.ok) {
      haptics.playLightImpact();
      showToast(t('servers.form.saved'));
      setIsSaved(true);
      return;
    }
    pendingSubmitRef.current = null;
    if (result.error.kind === 'cancelled') return;

    const { isPlainHttp } = parsedForm;
    const { field, message } = describeSaveError(t, result.error, { isPlainHttp, isNetworkConnected });
    form.setError(field, { type: result.error.kind, message });
    if (field !== 'root') revealConnectionFields();
    if (result.error.kind === 'redirected') revealHeaders();
  }

  async function submitForm(): Promise<void> {
    if (pendingSubmitRef.current) return;
    const abortController = new AbortController();
    pendingSubmitRef.current = abortController;

    await form.handleSubmit(
      parsedForm => saveParsedForm(parsedForm, abortController.signal),
      errors => {
        pendingSubmitRef.current = null;
        if (errors.headers) revealHeaders();
      },
    )();
  }

  return { form, submitForm, isSaved };
}
