import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServerTags } from '../../hooks/useServerTags';
import { spacingScale } from '../../styles/spacingScale';
import { normalizeTag } from '../../utils/tags/normalizeTags';
import type { TagEntry } from '../../utils/tags/parseTags';
import { suggestTags } from '../../utils/tags/suggestTags';
import { Chip } from '../ui/Chip';

interface TagSuggestionsProps {
  entry: TagEntry;
  onSelect: (tag: string) => void;
}

/** A failure to load the server's tags is not shown: the saved copy's tags are offered, and typing works. */
export function TagSuggestions({ entry, onSelect }: TagSuggestionsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { tags } = useServerTags();
  const tagsByUsage = useMemo(
    () => [...tags].sort((first, second) => second.linkCount - first.linkCount).map(({ tag }) => tag),
    [tags],
  );
  const suggestions = useMemo(() => suggestTags(tagsByUsage, entry), [tagsByUsage, entry]);
  const typedTag = normalizeTag(entry.text);
  const isNewTag = typedTag !== '' && ![...suggestions, ...entry.tags].includes(typedTag);

  if (suggestions.length === 0 && !isNewTag) {
    return null;
  }
  return (
    <View style={styles.container}>
      {suggestions.map(tag => (
        <Chip
          key={tag}
          label={tag}
          accessibilityLabel={t('linkForm.tags.addExisting', { tag })}
          onPress={() => onSelect(tag)}
        />
      ))}
      {isNewTag && (
        <Chip
          icon="add"
          label={t('linkForm.tags.addNew', { tag: typedTag })}
          onPress={() => onSelect(typedTag)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacingScale.sm, rowGap: spacingScale.md },
});
