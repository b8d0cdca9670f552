import type { Run } from '../Run';

/** A copy of a request arrives after others have overtaken it. It is answered as a repeat, and changes nothing. */
export async function sendOldRequest(run: Run) {
  const requests = run.acceptedRequests;
  if (requests.length === 0) return false;
  const { url, payload } = run.oneIn(2) ? run.pick(requests) : run.pickRecent(requests);
  return run.checkReply(await run.call('POST', url, payload), {});
}
