const MIN_INTERVAL_COUNT = 3;
const MAX_INTERVAL_COUNT = 5;

/** Returns a maximum of at least `peak` that divides into three to five round, whole-number steps. */
export function getAxisMaximum(peak: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const step = [magnitude, 2 * magnitude, 5 * magnitude].find(size => size * MAX_INTERVAL_COUNT >= peak);
    if (step !== undefined) {
      return step * Math.max(Math.ceil(peak / step), MIN_INTERVAL_COUNT);
    }
  }
}
