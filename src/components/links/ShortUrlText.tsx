import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '../../styles/textStyles';
import type { ShortLink } from '../../types/links';
import { splitShortUrl } from '../../utils/urls/urlDisplay';
import { AppText } from '../ui/AppText';

interface ShortUrlTextProps {
  link: Pick<ShortLink, 'shortUrl' | 'shortCode'>;
  hostVariant?: TextVariant;
  slugVariant?: TextVariant;
  /** `false` inside a control, whose own label the screen reader speaks. */
  isAccessible?: boolean;
  /** Moves the slug to a second line instead of truncating the host. */
  canWrap?: boolean;
}

/** The host is truncated first, and the slug only if it is wider than the line. */
export function ShortUrlText({
  link,
  hostVariant = 'caption',
  slugVariant = 'captionStrong',
  isAccessible = true,
  canWrap = false,
}: ShortUrlTextProps): React.JSX.Element {
  const { hostPart, shortCode } = splitShortUrl(link);

  return (
    <View
      // A flattened view loses its label, and the two parts would be spoken separately.
      collapsable={false}
      accessible={isAccessible}
      role="group"
      aria-label={`${hostPart}${shortCode}`}
      style={[styles.line, canWrap && styles.wrappingLine]}
    >
      <AppText variant={hostVariant} color="textMuted" numberOfLines={1} style={styles.host}>
        {hostPart}
      </AppText>
      <AppText
        variant={slugVariant}
        color="accent"
        numberOfLines={1}
        style={canWrap ? styles.wrappingSlug : styles.slug}
      >
        {shortCode}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline' },
  wrappingLine: { flexWrap: 'wrap' },
  wrappingSlug: { maxWidth: '100%' },
  host: { flexShrink: 1 },
  slug: { maxWidth: '85%', flexShrink: 0 },
});
