import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { Database } from '../device/Device';
import { deleteSavedReplies, loadSavedReplies, saveReply } from '../offline/savedReplies';

/** Each page at hand is fetched again at every refresh, so a list reopens short however far it was scrolled. */
const PAGES_SAVED = 3;

const firstPages = z.array(z.unknown()).transform((pages) => pages.slice(0, PAGES_SAVED));
const shortListSchema = z.object({ pages: firstPages, pageParams: firstPages });

/** Server data, in TanStack Query and in SQLite. Each reply has its own row, so saving one never rewrites the rest. */
export type ReplyCache = {
  queryClient: QueryClient;
  /** The reply last saved, unless an older release gave it a shape that the schema refuses. */
  restore: <Data>(queryKey: QueryKey, schema: z.ZodType<Data>) => Data | undefined;
  savedAt: (queryKey: QueryKey) => number | undefined;
  /** Takes a list's item as the reply of the item's own route, unless a newer reply is saved. */
  seed: (queryKey: QueryKey, item: unknown, fetchedAt: number) => void;
  clear: () => Promise<void>;
};

export async function openReplyCache(database: Database): Promise<ReplyCache> {
  const saved = await loadSavedReplies(database);
  // Requests go out whatever the network flag says, and the stream prompts the retries.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      const { queryHash, state, meta } = event.query;
      if (meta?.syncsItself || meta?.isSaved === false) return;
      const data: unknown = shortListSchema.safeParse(state.data).data ?? state.data;
      const reply = { key: queryHash, json: JSON.stringify(data), savedAt: state.dataUpdatedAt };
      saved.set(reply.key, reply);
      void saveReply(database, reply);
    }
  });

  return {
    queryClient,
    restore(queryKey, schema) {
      const reply = saved.get(hashKey(queryKey));
      return reply && schema.safeParse(JSON.parse(reply.json)).data;
    },
    savedAt: (queryKey) => saved.get(hashKey(queryKey))?.savedAt,
    seed(queryKey, item, fetchedAt) {
      const savedAt = saved.get(hashKey(queryKey))?.savedAt ?? 0;
      if (fetchedAt > savedAt) queryClient.setQueryData(queryKey, item, { updatedAt: fetchedAt });
    },
    async clear() {
      saved.clear();
      queryClient.clear();
      await deleteSavedReplies(database);
    },
  };
}
