import type { QueryClient } from '@tanstack/react-query';
import { NetworkError, Refusal, ServerError } from '../api/errors';
import type { Monitor } from '../device/Device';

/** Queries and buttons catch what their work throws, so no global handler would hear of a bug in it. */
export function reportCaughtBugs(queryClient: QueryClient, monitor: Monitor): void {
  function report(error: unknown): void {
    const isFailedCall = [NetworkError, Refusal, ServerError].some((kind) => error instanceof kind);
    if (!isFailedCall) monitor.reportCrash(error);
  }

  queryClient.getQueryCache().config.onError = report;
  queryClient.getMutationCache().config.onError = report;
}
