import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacingScale } from '../../styles/spacingScale';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const LEGEND_ROW_KEYS = [0, 1, 2];

/** As high as a full `DistributionSection`, so that the sections below stay in place when it loads. */
export function DistributionSkeleton(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <Section title={t('stats.distribution.title')}>
      <SkeletonGroup style={styles.group}>
        <Skeleton height={16} />
        {LEGEND_ROW_KEYS.map(key => (
          <View key={key} style={styles.legendRow}>
            <Skeleton width="46%" />
            <Skeleton width="46%" />
          </View>
        ))}
      </SkeletonGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.md, paddingBottom: spacingScale.sm },
  legendRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
