import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacingScale } from '../../styles/spacingScale';
import type { Progress } from '../../types/progress';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

interface TaskProgressProps {
  label: string;
  /** `null` while the total is unknown. */
  progress: Progress | null;
}

export function TaskProgress({ label, progress }: TaskProgressProps): React.JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();

  return (
    <View style={styles.container}>
      <ProgressBar label={label} ratio={progress ? progress.processedCount / progress.totalCount : 0} />
      <AppText color="textMuted" isTabular>
        {progress
          ? t('links.progress.count', {
              processedCount: formatCount(progress.processedCount),
              totalCount: formatCount(progress.totalCount),
            })
          : t('links.progress.preparing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.md, paddingVertical: spacingScale.sm },
});
