import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { metrics } from '../../styles/metrics';
import { spacingScale } from '../../styles/spacingScale';
import type { LinkQuery } from '../../types/links';
import { Chip } from '../ui/Chip';

interface ActiveFilterChipsProps {
  query: LinkQuery;
  onChange: (changes: Partial<LinkQuery>) => void;
}

export function ActiveFilterChips({ query, onChange }: ActiveFilterChipsProps): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {query.tags.map(tag => (
        <Chip
          key={tag}
          variant="accent"
          icon="pricetag-outline"
          label={tag}
          onRemove={() => onChange({ tags: query.tags.filter(otherTag => otherTag !== tag) })}
        />
      ))}
      {query.tagsMode === 'all' && query.tags.length > 1 && (
        <Chip
          variant="accent"
          label={t('links.filter.tagsMode.all')}
          onRemove={() => onChange({ tagsMode: 'any' })}
        />
      )}
      {query.domain && (
        <Chip
          variant="accent"
          icon="globe-outline"
          label={query.domain.authority}
          onRemove={() => onChange({ domain: null })}
        />
      )}
      {query.hideExpired && (
        <Chip
          variant="accent"
          label={t('links.filter.hideExpired')}
          onRemove={() => onChange({ hideExpired: false })}
        />
      )}
      {query.hideLimitReached && (
        <Chip
          variant="accent"
          label={t('links.filter.hideLimitReached')}
          onRemove={() => onChange({ hideLimitReached: false })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginBottom: -spacingScale.xs },
  // The vertical padding contains the part of a chip's touch target that extends beyond its pill.
  chips: { gap: spacingScale.sm, paddingHorizontal: metrics.screenMargin, paddingVertical: 6 },
});
