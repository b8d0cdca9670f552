/** A long number in groups of four, to be read aloud or typed in. */
export function inFours(digits: string): string {
  return digits.replace(/\d{4}(?=\d)/g, '$& ');
}
