import { succeeding } from '../../../../test/support/client';
import { openApp, phone, shop, world } from '../../../test/app';
import { amountsOnServer, cashSale, restartOfflineWith } from '../../../test/queuedSales';
import { eventually } from '../../../test/user';

/** Queues 1,000 and 2,000, and makes the database fail on the first. */
async function queueWithFirstFailing() {
  const first = cashSale(1_000);
  await openApp();
  await restartOfflineWith([first, cashSale(2_000)]);
  world.services.log.level = 'silent';
  await runSql('alter table transactions add constraint outage check (gross <> 1000)');
  return first;
}

const runSql = (sql: string) => world.db.executeQuery({ sql, parameters: [] });

/** Skips each wait between retries, and no request's time-out, until the server has these amounts. */
function retryUntilServerHas(amounts: number[]) {
  return eventually(async () => {
    phone.clock.skipWaitsOf(10_000);
    expect(await amountsOnServer()).toEqual(amounts);
  });
}

describe('when the server fails', () => {
  // Later tests reuse the database.
  afterEach(async () => {
    await runSql('alter table transactions drop constraint if exists outage');
    await runSql('alter table sale_queues drop constraint if exists outage');
  });

  test('a sale keeps its place in the queue through a passing failure of the server', async () => {
    await queueWithFirstFailing();
    phone.network.turnOn();
    await eventually(() => expect(phone.network.failuresReceived).toBe(1));

    await runSql('alter table transactions drop constraint outage');

    await retryUntilServerHas([1_000, 2_000]);
  });

  test("a sale that the server keeps failing on doesn't hold up the rest, and is kept", async () => {
    const first = await queueWithFirstFailing();

    phone.network.turnOn();

    await retryUntilServerHas([2_000]);
    const rows = await phone.database.query('SELECT status FROM queued_sales WHERE id = ?', [first.id]);
    expect(rows).toEqual([{ status: 'waiting' }]);
  });

  test('a sale that the server has, but keeps failing to confirm, is looked up and keeps its position', async () => {
    const first = cashSale(1_000);
    await succeeding(shop.owner.post('/sales', { ...first, method: 'cash' }));
    await openApp();
    await restartOfflineWith([first, cashSale(2_000)]);
    world.services.log.level = 'silent';
    await runSql('alter table sale_queues add constraint outage check (position <> 1)');

    phone.network.turnOn();

    await retryUntilServerHas([1_000, 2_000]);
    const rows = await phone.database.query('SELECT position, status FROM queued_sales WHERE id = ?', [first.id]);
    expect(rows).toEqual([{ position: 1, status: 'synced' }]);
    expect(phone.network.failuresReceived).toBe(3);
  });
});
