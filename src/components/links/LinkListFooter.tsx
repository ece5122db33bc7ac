import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppearance } from '../../contexts/AppearanceContext';
import type { NextLinkPage } from '../../hooks/useLinkList';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { metrics } from '../../styles/metrics';
import { SectionError } from '../ui/SectionError';

interface LinkListFooterProps {
  nextPage: NextLinkPage;
}

export function LinkListFooter({
  nextPage: { isAvailable, error, retry },
}: LinkListFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const { palette } = useAppearance();

  return (
    <View style={styles.footer}>
      {error && <SectionError message={getErrorMessage(t, error)} onRetry={retry} />}
      {isAvailable && !error && (
        <ActivityIndicator
          accessible
          // Unlike View, ActivityIndicator does not map `aria-label` to this property on a phone.
          accessibilityLabel={t('links.loadingMore')}
          color={palette.textMuted}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the floating button.
  footer: { padding: metrics.screenMargin, paddingBottom: metrics.floatingButtonSize + metrics.screenMargin },
});
