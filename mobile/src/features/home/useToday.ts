import { getHomeRoute } from '@qris/core/api/home';
import { jakartaDay } from '@qris/core/rules/jakartaTime';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useNow } from '../../api/useNow';
import { queryKeyOf } from '../../api/useRouteQuery';

const TICK_MILLISECONDS = 30_000;

/** The present day in Jakarta. When it turns, Home's figures are asked for again. */
export function useToday(): string {
  const queryClient = useQueryClient();
  const today = jakartaDay(new Date(useNow(TICK_MILLISECONDS)));
  const firstDay = useRef(today);

  useEffect(() => {
    if (today !== firstDay.current) {
      void queryClient.invalidateQueries({ queryKey: queryKeyOf(getHomeRoute) });
    }
  }, [queryClient, today]);

  return today;
}
