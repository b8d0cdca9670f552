import { scrub } from '@qris/core/rules/scrub';
import type { ErrorEvent, Exception } from '@sentry/react-native';

/** Builds the event anew from what is known to be safe, so that nothing added by a later Sentry can slip out. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, fingerprint } =
    event;
  const { tags, contexts, exception } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, fingerprint },
    tags: { merchantId: tags?.merchantId, call: tags?.call },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: { values: exception?.values?.map(scrubException) },
  };
}

function scrubException({ type, value = '', stacktrace, mechanism }: Exception): Exception {
  return { type, value: scrub(value), stacktrace, mechanism: mechanism && { ...mechanism, data: undefined } };
}
