import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { selectActiveServer, selectIsOffline } from '../../store/serversSlice';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import type { ShlinkError } from '../../types/errors';
import { ConnectionNotice } from '../servers/ConnectionNotice';
import { Button } from '../ui/Button';
import { InlineError } from '../ui/InlineError';

interface LinkFormFooterProps {
  error: ShlinkError | null;
  /** A failure that is not a request's. */
  errorMessage?: string;
  offlineMessage?: string;
  isBusy: boolean;
  onSave: () => void;
}

export function LinkFormFooter({
  error,
  errorMessage,
  offlineMessage,
  isBusy,
  onSave,
}: LinkFormFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isUnauthorized = useAppSelector(state => selectActiveServer(state)?.status === 'unauthorized');
  const isExplainedByNotice = isOffline || isUnauthorized;

  return (
    <>
      <View style={styles.notice}>
        <ConnectionNotice
          error={isUnauthorized ? error : null}
          offlineMessage={offlineMessage ?? t('linkForm.offline')}
        />
      </View>
      {error && !isExplainedByNotice && (
        <InlineError
          message={error.kind === 'unreachable' ? t('linkForm.unconfirmed') : getErrorMessage(t, error)}
        />
      )}
      {errorMessage ? <InlineError message={errorMessage} /> : null}
      <Button label={t('common.save')} isBusy={isBusy} isDisabled={isOffline} onPress={onSave} />
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels the footer's padding: the notice spans the screen, and takes no space while it is empty.
  notice: { marginTop: -spacingScale.md, marginHorizontal: -metrics.screenMargin },
});
