import { expect } from 'vitest';
import { signInToBackOffice } from '../../../../test/support/backOffice';
import { test } from '../../../../test/support/serverTest';
import type { World } from '../../../../test/support/world';
import { writeAudit } from '../writeAudit';

function logSuspension(world: World, merchantId: string, detail: string) {
  const entry = { operator: null, action: 'merchant_suspended', merchantId, detail } as const;
  return world.db.transaction().execute((commit) => writeAudit(commit, entry, world.clock.now()));
}

test('the log says who did what, and when', async ({ world }) => {
  const operator = await signInToBackOffice(world);

  const page = await operator.get('/back-office/audit');

  expect(page.text).toContain(`14 Mar 2025, 10:00 WIB ${operator.email} Signed in`);
});

test("a merchant's log leaves out other merchants", async ({ world, shop }) => {
  const neighbour = await world.openShop();
  await logSuspension(world, shop.id, 'Ours');
  await logSuspension(world, neighbour.id, 'Theirs');
  const operator = await signInToBackOffice(world);

  const page = await operator.get(`/back-office/audit?merchantId=${shop.id}`);

  expect(page.text).toContain('Ours');
  expect(page.text).not.toContain('Theirs');
});

test('the next page goes on from the last line shown', async ({ world, shop }) => {
  for (let number = 1; number <= 52; number++) await logSuspension(world, shop.id, `Entry ${number}`);
  const operator = await signInToBackOffice(world);
  const first = await operator.get(`/back-office/audit?merchantId=${shop.id}`);

  const second = await operator.get(/rel="next" href="([^"]+)"/.exec(first.html)[1].replaceAll('&amp;', '&'));

  expect(second.text.match(/Entry \d+/g)).toEqual(['Entry 2', 'Entry 1']);
});
