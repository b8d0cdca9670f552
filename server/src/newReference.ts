import { randomInt } from 'node:crypto';

/** Our name for something at a provider. Twenty-four digits fit every provider's rules, and can't be guessed. */
export function newReference(): string {
  return Array.from({ length: 24 }, () => randomInt(10)).join('');
}
