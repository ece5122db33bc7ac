import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import { getServerChange } from '../../utils/servers/getServerChange';
import {
  getReusableCredentials,
  parseServerForm,
  type SavedServer,
} from '../../utils/servers/parseServerForm';
import { Disclosure } from '../ui/Disclosure';
import { FormLayout } from '../ui/FormLayout';
import { ApiKeyField } from './ApiKeyField';
import { CustomHeaderFields } from './CustomHeaderFields';
import { ServerFormFooter } from './ServerFormFooter';
import { ServerIntroduction } from './ServerIntroduction';
import { ServerNameField } from './ServerNameField';
import { ServerUrlField } from './ServerUrlField';
import { useServerForm } from './useServerForm';

/** On a narrower phone, the onboarding title needs the space to fit on one line. */
const WIDE_MARGIN_MIN_WINDOW_WIDTH = 360;

interface ServerFormProps {
  /** The server to edit, or `null` to add one. */
  savedServer: SavedServer | null;
  /** The form is the only screen: it has no header and nothing to go back to. */
  isOnboarding?: boolean;
}

export function ServerForm({ savedServer, isOnboarding = false }: ServerFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const hasWideMargin = isOnboarding && windowWidth >= WIDE_MARGIN_MIN_WINDOW_WIDTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const [urlFieldTop, setUrlFieldTop] = useState(0);
  const [isExpanded, setIsExpanded] = useState(
    Object.keys(savedServer?.credentials?.customHeaders ?? {}).length > 0,
  );
  const { form, submitForm, isSaved } = useServerForm({
    savedServer,
    revealHeaders: () => setIsExpanded(true),
    revealConnectionFields: () => scrollViewRef.current?.scrollTo({ y: urlFieldTop - metrics.screenMargin }),
  });
  const { control, formState, setFocus } = form;
  const [baseUrl, apiKey, name, headers] = useWatch({
    control,
    name: ['baseUrl', 'apiKey', 'name', 'headers'],
  });
  const parsedForm = parseServerForm({ baseUrl, apiKey, name, headers }, savedServer);
  const isRename = parsedForm.ok && getServerChange(parsedForm.value, savedServer) === 'name';
  const reusableCredentials = getReusableCredentials(savedServer, baseUrl);

  useDiscardConfirmation(formState.isDirty && !isOnboarding && !isSaved);
  useEffect(() => {
    // Saving the active server has already removed this screen, with the rest of the stack.
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormLayout
      scrollViewRef={scrollViewRef}
      horizontalMargin={hasWideMargin ? spacingScale.xl : undefined}
      hasTopInset={isOnboarding}
      hasFooterSeparator={!isOnboarding}
      footer={
        <ServerFormFooter
          needsTest={!isRename}
          error={formState.errors.root?.message}
          isBusy={formState.isSubmitting || isSaved}
          onSubmit={() => void submitForm()}
        />
      }
    >
      {!savedServer && <ServerIntroduction hasTitle={isOnboarding} />}
      <View onLayout={event => setUrlFieldTop(event.nativeEvent.layout.y)}>
        <ServerUrlField control={control} onNext={() => setFocus('apiKey')} />
      </View>
      <ApiKeyField
        control={control}
        hasStoredKey={reusableCredentials !== null}
        hint={savedServer && !savedServer.credentials ? t('servers.form.keyMissing') : undefined}
        onNext={() => setFocus('name')}
      />
      <ServerNameField control={control} onSubmit={() => void submitForm()} />
      <Disclosure
        label={t('servers.form.advanced')}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      >
        <CustomHeaderFields
          control={control}
          reusableCredentials={reusableCredentials}
          focusValueField={index => setFocus(`headers.${index}.value`)}
        />
      </Disclosure>
    </FormLayout>
  );
}
