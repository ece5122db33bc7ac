// The chart library divides the axis into four or five intervals, and has no option for that.
const MIN_INTERVAL_COUNT = 4;
const MAX_INTERVAL_COUNT = 5;

interface ChartAxis {
  maximum: number;
  /** Every second tick of the chart library. */
  gridValues: number[];
}

/** Returns an axis that reaches at least `peak`, with three round, whole-number grid values. */
export function getChartAxis(peak: number): ChartAxis {
  for (let magnitude = 1; ; magnitude *= 10) {
    const step = [magnitude, 2 * magnitude, 5 * magnitude].find(size => size * MAX_INTERVAL_COUNT >= peak);
    if (step !== undefined) {
      return {
        maximum: step * Math.max(Math.ceil(peak / step), MIN_INTERVAL_COUNT),
        gridValues: [0, 2 * step, 4 * step],
      };
    }
  }
}
