import type { Commit } from '../../db/database';
import { wakeStreams } from '../../events/wakeStreams';
import type { SoundboxCredentials } from '../../ports/SoundboxChannel';
import { Refusal } from '../../Refusal';
import { hashToken, newToken } from '../../sessions/tokens';

type Reset = SoundboxCredentials & { formerMerchantId: string | null };

/** For a device that was lost, or whose secret leaked: unlinks it, disconnects it and gives it a new secret. */
export async function resetSoundbox(commit: Commit, id: string): Promise<Reset> {
  const { serial, merchantId } = await commit
    .selectFrom('soundboxes')
    .select(['serial', 'merchantId'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));

  const secret = newToken();
  await commit
    .updateTable('soundboxes')
    .set({ secretHash: hashToken(secret), merchantId: null, linkedAt: null, testId: null, connectionId: null })
    .where('id', '=', id)
    .execute();
  await wakeStreams(commit, id);
  return { serial, secret, formerMerchantId: merchantId };
}
