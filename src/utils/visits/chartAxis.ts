// The chart library labels only the ticks that it chooses itself. For each maximum, those include these values.
const BASE_AXES = [
  [0, 2, 4],
  [0, 2, 4, 6],
  [0, 4, 8],
  [0, 6, 12],
  [0, 5, 10, 15],
  [0, 10, 20],
  [0, 10, 20, 30],
];

/** Returns evenly spaced whole numbers from 0 to a round maximum of at least `peak`. */
export function getAxisTicks(peak: number): number[] {
  for (let magnitude = 1; ; magnitude *= 10) {
    const baseTicks = BASE_AXES.find(ticks => Math.max(...ticks) * magnitude >= peak);
    if (baseTicks) {
      return baseTicks.map(tick => tick * magnitude);
    }
  }
}
