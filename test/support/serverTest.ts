import { expect, test as plainTest } from 'vitest';
import { auditLedger } from '../../server/src/ledger/auditLedger';
import { startWorld } from './world';

/** A test that may ask for a `world` of its own and an active `shop` in it. The books must balance afterwards. */
export const test = plainTest
  .extend('world', async ({ task }, { onCleanup }) => {
    const world = await startWorld();
    onCleanup(async () => {
      const discrepancies = await auditLedger(world.db).finally(world.stop);
      expect(discrepancies, `The ledger after "${task.name}"`).toEqual([]);
    });
    return world;
  })
  .extend('shop', ({ world }) => world.openShop());
