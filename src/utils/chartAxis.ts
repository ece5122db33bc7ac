// The chart library chooses its own ticks. With these maximums, it has one in the middle and one at the top.
const BASE_MAXIMUMS = [4, 8, 12, 20];

/** Returns a round maximum of at least `peak`, whose half is a whole number. */
export function getAxisMaximum(peak: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const baseMaximum = BASE_MAXIMUMS.find(candidate => candidate * magnitude >= peak);
    if (baseMaximum !== undefined) {
      return baseMaximum * magnitude;
    }
  }
}
