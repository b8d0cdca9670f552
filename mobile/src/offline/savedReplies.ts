import { z } from 'zod';
import type { Database } from '../device/Device';

/** Every launch reads them all, so their number must not grow with the shop's history. */
const MAX_SAVED_REPLIES = 500;

const savedReplySchema = z.object({ key: z.string(), json: z.string(), savedAt: z.number() });
type SavedReply = z.infer<typeof savedReplySchema>;

/** Drops the oldest replies, and gives the rest by key. */
export async function loadSavedReplies(database: Database): Promise<Map<string, SavedReply>> {
  await database.query(
    'DELETE FROM saved_replies WHERE key NOT IN (SELECT key FROM saved_replies ORDER BY saved_at DESC LIMIT ?)',
    [MAX_SAVED_REPLIES],
  );
  const rows = await database.query('SELECT key, json, saved_at AS savedAt FROM saved_replies');
  const replies = z.array(savedReplySchema).parse(rows);
  return new Map(replies.map((reply) => [reply.key, reply]));
}

export async function saveReply(database: Database, { key, json, savedAt }: SavedReply): Promise<void> {
  await database.query('REPLACE INTO saved_replies (key, json, saved_at) VALUES (?, ?, ?)', [key, json, savedAt]);
}

export async function deleteSavedReplies(database: Database): Promise<void> {
  await database.query('DELETE FROM saved_replies');
}
