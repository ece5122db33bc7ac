const CODE_CHARACTERS = 'abcdefghijkmnpqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export type WeightedValues<Value> = readonly [readonly [number, Value], ...(readonly [number, Value])[]];

/** Hashes two integers to a number in [0, 1). Equal inputs give equal results, so all data is reproducible. */
export function getRandomFraction(seed: number, salt: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(salt + 1, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** The weights are percentages that add up to 100. */
export function pickWeightedValue<Value>(values: WeightedValues<Value>, fraction: number): Value {
  let remainingWeight = fraction * 100;
  for (const [weight, value] of values) {
    remainingWeight -= weight;
    if (remainingWeight < 0) {
      return value;
    }
  }
  return values[0][1];
}

export function generateShortCode(seed: number, length: number): string {
  return Array.from({ length }, (_, index) =>
    CODE_CHARACTERS.charAt(getRandomFraction(seed, index) * CODE_CHARACTERS.length),
  ).join('');
}
