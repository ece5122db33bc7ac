import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { countFittingItems } from '../../utils/countFittingItems';
import { Badge } from '../ui/Badge';

const GAP = 6;
/** The width of "+10" at the default text size. */
const COUNTER_WIDTH = 40;
/** The width of "+9" at the default text size. */
const SINGLE_DIGIT_COUNTER_WIDTH = 33;

interface LinkTagLineProps {
  tags: string[];
  fontScale: number;
}

/** Shows the tags that fit, then a counter. It measures them once, so give it a new key when a prop changes. */
export function LinkTagLine({ tags, fontScale }: LinkTagLineProps): React.JSX.Element {
  const [visibleCount, setVisibleCount] = useState(tags.length);
  const measurements = useRef({ lineWidth: 0, tagWidths: new Map<number, number>() });
  const counterWidth = COUNTER_WIDTH * fontScale;

  function updateVisibleCount(): void {
    const { lineWidth, tagWidths } = measurements.current;
    if (lineWidth === 0 || tagWidths.size < tags.length) {
      return;
    }
    const fittingCount = countFittingItems(
      // A tag as wide as the line is truncated, so it does not fit.
      tags.map((_, index) => tagWidths.get(index) ?? 0).map(width => (width < lineWidth ? width : Infinity)),
      { availableWidth: lineWidth, gap: GAP, counterWidth },
    );
    const hasRoomForTruncatedTag = lineWidth >= 2.5 * counterWidth;
    setVisibleCount(Math.max(fittingCount, hasRoomForTruncatedTag ? 1 : 0));
  }

  function measureLine({ nativeEvent }: LayoutChangeEvent): void {
    measurements.current.lineWidth = nativeEvent.layout.width;
    updateVisibleCount();
  }

  function measureTag(index: number, { nativeEvent }: LayoutChangeEvent): void {
    const { tagWidths } = measurements.current;
    // A truncated tag reports less than its full width.
    tagWidths.set(index, Math.max(nativeEvent.layout.width, tagWidths.get(index) ?? 0));
    updateVisibleCount();
  }

  const hiddenCount = tags.length - visibleCount;
  const minimumWidth = tags.length < 10 ? SINGLE_DIGIT_COUNTER_WIDTH * fontScale : counterWidth;
  return (
    <View onLayout={measureLine} style={[styles.line, { flexBasis: minimumWidth }]}>
      {tags.slice(0, visibleCount).map((tag, index) => (
        <View
          key={index}
          onLayout={event => measureTag(index, event)}
          style={hiddenCount > 0 ? styles.shrinkableTag : styles.tag}
        >
          <Badge label={tag} />
        </View>
      ))}
      {hiddenCount > 0 && <Badge label={`+${hiddenCount}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexDirection: 'row', gap: GAP, overflow: 'hidden' },
  tag: { maxWidth: '100%' },
  shrinkableTag: { flexShrink: 1 },
});
