import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { linkNewSoundbox } from '../../../../test/support/soundboxes';
import { Announcer } from './Announcer';

/** A database that lets `happen` run once, between reading a device's standing and returning it. */
function interruptedOnce(db, happen) {
  const pending = [happen];
  return db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.rows.some((row) => 'payment' in row)) await pending.pop()?.();
      return result;
    },
  });
}

test('a payment that arrives while a device is being found its shop is still announced', async ({ world, shop }) => {
  const heard = [];
  const db = interruptedOnce(world.db, async () => {
    await shop.paySticker(50_000);
    announcer.wake(shop.id);
  });
  const announcer = new Announcer({ ...world.services, db });

  await announcer.admit(await linkNewSoundbox(world, shop), { send: ({ amount }) => heard.push(amount), close() {} });

  await expect.poll(() => heard).toEqual([50_000]);
});
