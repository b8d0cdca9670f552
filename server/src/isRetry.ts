import { isDeepStrictEqual } from 'node:util';
import { Refusal } from './Refusal';

/**
 * The phone makes the id of what it creates, and keeps it across retries. `stored` is the row with that id, if any.
 * It is a retry when the row holds this `content`. The same id with other content is refused.
 */
export function isRetry<Row extends object>(stored: Row | undefined, content: Partial<NoInfer<Row>>): stored is Row {
  if (!stored) return false;
  if (!isDeepStrictEqual(stored, { ...stored, ...content })) throw new Refusal('id_reused');
  return true;
}
