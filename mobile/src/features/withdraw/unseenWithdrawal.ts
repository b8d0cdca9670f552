import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useDevice } from '../../device/DeviceContext';
import { readValue, writeValue, type StoredValue } from '../../offline/storedValues';
import { useMember } from '../../session/useMember';

// Every request carries one stored id, whatever its amount, until the owner has seen a withdrawal with that id.
// The server takes an id once. So neither a lost reply nor a killed app can lead to a second withdrawal unawares.

type UnseenWithdrawal = {
  /** The id of an earlier request, which may or may not have arrived. */
  leftoverId: string | null;
  /** Gives the id to send, once it is safely stored. */
  reserveId: () => Promise<string>;
};

export function useUnseenWithdrawal(): UnseenWithdrawal {
  const { database, newId } = useDevice();
  const { merchantId } = useMember();
  const [leftoverId, setLeftoverId] = useState<string | null>(null);

  useEffect(() => void readValue(database, storedId(merchantId)).then(setLeftoverId), [database, merchantId]);

  async function reserveId(): Promise<string> {
    const id = (await readValue(database, storedId(merchantId))) ?? newId();
    await writeValue(database, storedId(merchantId), id);
    return id;
  }

  return { leftoverId, reserveId };
}

/** For the screen that shows a withdrawal. `id` is undefined until it has loaded. */
export function useMarkSeen(id: string | undefined): void {
  const { database } = useDevice();
  const { merchantId } = useMember();

  useEffect(() => {
    async function markSeen(): Promise<void> {
      const unseenId = await readValue(database, storedId(merchantId));
      if (unseenId === id) await writeValue(database, storedId(merchantId), null);
    }
    void markSeen();
  }, [database, merchantId, id]);
}

function storedId(merchantId: string): StoredValue<string | null> {
  return { key: `unseenWithdrawalId.${merchantId}`, schema: z.string().nullable(), initial: null };
}
