import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLinkQuery } from '../../store/linkSelectors';
import { queryChanged } from '../../store/linksSlice';
import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import type { LinkSort } from '../../types/links';
import { isQueryFiltered } from '../../utils/links/linkQuery';
import { IconButton } from '../ui/IconButton';
import { UnderlineTabs } from '../ui/UnderlineTabs';
import { ActiveFilterChips } from './ActiveFilterChips';
import { LinkSearchField } from './LinkSearchField';

const SORTS: LinkSort[] = ['newest', 'mostVisited', 'alphabetical'];

interface LinkListControlsProps {
  onOpenFilters: () => void;
}

export function LinkListControls({ onOpenFilters }: LinkListControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectLinkQuery);
  const hasFilters = isQueryFiltered({ ...query, searchTerm: '' });

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <LinkSearchField />
        <IconButton
          icon={hasFilters ? 'pricetags' : 'pricetags-outline'}
          variant={hasFilters ? 'selected' : 'filled'}
          label={t('links.filter.open')}
          onPress={onOpenFilters}
        />
      </View>
      {hasFilters && (
        <ActiveFilterChips query={query} onChange={changes => dispatch(queryChanged(changes))} />
      )}
      <UnderlineTabs
        label={t('links.sort.label')}
        options={SORTS.map(sort => ({ value: sort, label: t(`links.sort.${sort}`) }))}
        value={query.sort}
        onChange={sort => dispatch(queryChanged({ sort }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacingScale.xs, paddingTop: 2 },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: metrics.screenMargin,
  },
});
