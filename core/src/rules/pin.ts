const RISING = '01234567890';
const FALLING = '09876543210';

/** All alike, or in a run such as 123456 or 098765. */
export function isEasyPin(pin: string): boolean {
  return new Set(pin).size === 1 || RISING.includes(pin) || FALLING.includes(pin);
}
