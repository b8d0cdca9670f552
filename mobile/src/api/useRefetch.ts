import type { Route } from '@qris/core/api/route';
import { useQueryClient } from '@tanstack/react-query';

/** Asks again for whatever is on screen from a route, as after a change to it. */
export function useRefetch(route: Pick<Route, 'url'>): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [route.url] });
}
