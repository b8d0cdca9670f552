import { createContext, useContext } from 'react';
import type { Api } from './createApi';
import type { ReplyCache } from './replyCache';

type Backend = { api: Api; replyCache: ReplyCache };

export const ApiContext = createContext<Backend | null>(null);

export function useApi(): Api {
  return useBackend().api;
}

export function useReplyCache(): ReplyCache {
  return useBackend().replyCache;
}

function useBackend(): Backend {
  const backend = useContext(ApiContext);
  if (backend === null) {
    throw new Error('The API was used outside <App>');
  }
  return backend;
}
