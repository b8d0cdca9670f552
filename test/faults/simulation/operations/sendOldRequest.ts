import type { Run } from '../Run';

/** A copy of a request arrives after others have overtaken it. It gets the first result, and changes nothing. */
export async function sendOldRequest(run: Run) {
  const requests = run.acceptedRequests;
  if (requests.length === 0) return false;
  const { url, payload, firstReply } = run.oneIn(2) ? run.pick(requests) : run.pickRecent(requests);
  return run.checkRepeat(await run.call('POST', url, payload), firstReply);
}
