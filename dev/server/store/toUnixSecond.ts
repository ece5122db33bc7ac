import type { DateInput } from '../types';

export function toUnixSecond(date: DateInput): number {
  return Math.floor(new Date(date).getTime() / 1000);
}
