import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEVICE_TYPES } from '../../constants/statistics';
import { getCountryName } from '../../localization/getCountryName';
import type { BreakdownDimension, VisitCounts } from '../../types/statistics';
import { rankVisitCounts } from '../../utils/visits/visitShares';
import { BreakdownRow } from './BreakdownRow';

const MAX_ROW_COUNT = 6;

interface BreakdownListProps {
  dimension: BreakdownDimension;
  counts: VisitCounts;
}

export function BreakdownList({ dimension, counts }: BreakdownListProps): React.JSX.Element {
  const { t } = useTranslation();
  const { items, otherCount, total } = rankVisitCounts(counts, MAX_ROW_COUNT);
  const scale = { total, largestCount: Math.max(items[0]?.count ?? 0, otherCount) };

  return (
    <View style={styles.list}>
      {items.map(({ value, count }) => (
        <BreakdownRow key={value ?? ''} name={getValueName(t, dimension, value)} count={count} {...scale} />
      ))}
      {otherCount > 0 && <BreakdownRow name={t('stats.breakdown.other')} count={otherCount} {...scale} />}
    </View>
  );
}

function getValueName(t: TFunction, dimension: BreakdownDimension, value: string | null): string {
  if (value === null) {
    return t(dimension === 'referrer' ? 'stats.breakdown.direct' : 'stats.breakdown.unknown');
  }
  if (dimension === 'country') {
    return getCountryName(t, value);
  }
  const deviceType = dimension === 'device' && DEVICE_TYPES.find(type => type === value);
  return deviceType ? t(`stats.breakdown.device.${deviceType}`) : value;
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
