import { getRandomFraction, pickWeightedValue, type WeightedValues } from '../../random';

const BASE64_URL_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const CONSONANTS = 'bcdfghklmnprstvw';
const VOWELS = 'aeiou';

/** Reproducible values: two sequences with the same seed return the same values in the same order. */
export class RandomSequence {
  private readonly seed: number;
  private salt = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  getFraction(): number {
    return getRandomFraction(this.seed, this.salt++);
  }

  /** Uniform in [0, `limit`). */
  getInteger(limit: number): number {
    return Math.floor(this.getFraction() * limit);
  }

  /** In [0, `limit`), with a probability proportional to about 1 / (rank + 1), as in Zipf's law. */
  getRank(limit: number): number {
    return Math.floor((limit + 1) ** this.getFraction()) - 1;
  }

  /** How many releases a program is behind the latest. Each release has half the users of the next. */
  getReleaseAge(): number {
    return Math.floor(-Math.log2(1 - this.getFraction()));
  }

  pickValue<Value>(values: WeightedValues<Value>): Value {
    return pickWeightedValue(values, this.getFraction());
  }

  generateToken(length: number): string {
    return Array.from({ length }, () => this.pickCharacter(BASE64_URL_CHARACTERS)).join('');
  }

  generateWord(): string {
    return Array.from(
      { length: 3 + this.getInteger(3) },
      () => this.pickCharacter(CONSONANTS) + this.pickCharacter(VOWELS),
    ).join('');
  }

  private pickCharacter(characters: string): string {
    return characters.charAt(this.getInteger(characters.length));
  }
}
