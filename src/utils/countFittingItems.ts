interface LineMetrics {
  availableWidth: number;
  gap: number;
  /** The width of the counter that stands for the omitted items. */
  counterWidth: number;
}

/** Returns how many leading items fit on one line, with room for the counter if any is omitted. */
export function countFittingItems(
  itemWidths: number[],
  { availableWidth, gap, counterWidth }: LineMetrics,
): number {
  let usedWidth = 0;
  let countBesideCounter = 0;
  for (const [index, width] of itemWidths.entries()) {
    usedWidth += index === 0 ? width : gap + width;
    if (usedWidth + gap + counterWidth <= availableWidth) {
      countBesideCounter = index + 1;
    }
  }
  return usedWidth <= availableWidth ? itemWidths.length : countBesideCounter;
}
