import { createHash } from 'node:crypto';

/** A whole number below `limit` that looks random, but is the same whenever `question` is. */
export function chooseNumber(question: string, limit: number): number {
  return createHash('sha256').update(question).digest().readUIntBE(0, 6) % limit;
}

export function chooseFrom<Option>(question: string, options: Option[]): Option {
  const option = options[chooseNumber(question, options.length)];
  if (option === undefined) throw new Error(`There is nothing to choose from for ${question}`);
  return option;
}

/** A UUID, so that asking again retries what the first answer created. */
export function chooseId(question: string): string {
  const hex = createHash('sha256').update(question).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
