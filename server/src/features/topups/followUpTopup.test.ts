import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/resellerTest';
import { REPORT_PATH } from '../../ports/BillerCatalog';
import { describePurchase } from './describePurchase';
import { recordStatus } from './recordStatus';
import { reserveTopup } from './reserveTopup';
import { readTopup, toPurchase } from './topups';

const A_DAY = 24 * 60;

function buyPending(world, reseller) {
  world.biller.setNextOutcome('topup', 'timeout');
  return reseller.buy();
}

/** Takes a purchase as far as its debit, where a process might die. */
async function debitOnly({ services }, reseller) {
  const owner = { merchantId: reseller.id };
  const request = reseller.topupRequest();
  return reserveTopup(services, owner, request, await describePurchase(services, owner, request));
}

test('a top-up that times out stays pending and debited', async ({ world, reseller }) => {
  expect(await buyPending(world, reseller)).toMatchObject({ status: 'pending' });
  expect(await reseller.balance()).toBe(89_800);
});

test('one that the biller delivered before timing out is found by the poll at 10 minutes', async ({
  world,
  reseller,
}) => {
  world.biller.setNextOutcome('topup', 'succeed_then_timeout');
  const { id } = await reseller.buy();

  await world.advanceMinutes(9);
  expect(await reseller.topup(id)).toMatchObject({ status: 'pending' });

  await world.advanceMinutes(1);
  expect(await reseller.topup(id)).toMatchObject({ status: 'success' });
});

test('after a death between the debit and the call, the top-up is sent', async ({ world, reseller }) => {
  const { id } = await debitOnly(world, reseller);

  await world.advanceMinutes(1);

  expect(await reseller.topup(id)).toMatchObject({ status: 'success' });
  expect(await reseller.balance()).toBe(89_800);
});

test('after a death between the call and the outcome, it is not bought again', async ({ world, reseller }) => {
  const topup = await debitOnly(world, reseller);
  await world.biller.purchase(toPurchase(topup));

  await world.advanceMinutes(1);

  expect(await reseller.topup(topup.id)).toMatchObject({ status: 'success' });
  expect(world.biller.books.purchases('success')).toHaveLength(1);
});

test("a top-up that the biller doesn't know is sent again only after the gap between calls", async ({
  world,
  reseller,
}) => {
  world.biller.secondsBetweenCalls = 60;
  await debitOnly(world, reseller);

  await world.advanceMinutes(1);
  expect(world.biller.books.purchases('success')).toEqual([]);

  await world.advanceMinutes(1);
  expect(world.biller.books.purchases('success')).toHaveLength(1);
});

test("a suspended shop's top-up is not sent again", async ({ world, reseller }) => {
  await debitOnly(world, reseller);
  await reseller.update({ status: 'suspended' });

  await world.advanceMinutes(1);

  expect(world.biller.books.purchases('success')).toEqual([]);
});

test('a token that follows the success is kept', async ({ world, reseller }) => {
  const topup = await readTopup(world.db, (await buyPending(world, reseller)).id);
  await recordStatus(world.services, topup, { state: 'success', serialOrToken: null });

  await recordStatus(world.services, topup, { state: 'success', serialOrToken: '01234567890123456789' });

  expect(await reseller.topup(topup.id)).toMatchObject({ serialOrToken: '01234567890123456789' });
});

test('a refusal of a second attempt refunds nothing', async ({ world, reseller }) => {
  const { id } = await debitOnly(world, reseller);
  world.biller.setNextOutcome('topup', 'refuse');

  await world.advanceMinutes(1);

  expect(await reseller.topup(id)).toMatchObject({ status: 'pending' });
});

test('a first attempt that stalls past its claim, and is then refused, refunds nothing', async ({
  world,
  reseller,
}) => {
  world.biller.purchase = async () => {
    world.clock.advanceMinutes(1);
    return { kind: 'refused', message: 'Ref ID tidak unik' };
  };

  expect(await reseller.buy()).toMatchObject({ status: 'pending' });
});

describe("the biller's report", () => {
  test('of a failure, arriving with a poll and with Check now, refunds once', async ({ world, reseller }) => {
    const { id, reference } = await buyPending(world, reseller);
    await world.biller.settle(reference, 'failed', { report: false });

    await Promise.all([
      world.advanceMinutes(10),
      world.biller.sendReport(reference),
      world.biller.sendReport(reference),
      reseller.owner.post(`/topups/${id}/check`),
    ]);

    expect(await reseller.balance()).toBe(100_000);
  });

  test('changes nothing without its signature', async ({ world, reseller }) => {
    const { id, reference } = await buyPending(world, reseller);
    await world.biller.settle(reference, 'failed', { report: false });

    const { statusCode } = await world.server.http
      .inject()
      .post(REPORT_PATH)
      .body(world.biller.signReport(reference).body);

    expect(statusCode).toBe(401);
    expect(await reseller.topup(id)).toMatchObject({ status: 'pending' });
  });

  test('of a failure after a success moves no money, and makes a case', async ({ world, reseller }) => {
    const { id } = await reseller.buy();

    await recordStatus(world.services, await readTopup(world.db, id), { state: 'failed', message: 'Refund' });

    expect(await reseller.balance()).toBe(89_800);
    expect(await world.cases()).toMatchObject([{ kind: 'topup_failed_after_success' }]);
  });
});

describe('after 24 hours', () => {
  test('a pending top-up fails and is refunded, and not before', async ({ world, reseller }) => {
    const { id } = await buyPending(world, reseller);

    await world.advanceMinutes(A_DAY - 1);
    expect(await reseller.balance()).toBe(89_800);

    await world.advanceMinutes(1);
    expect(await reseller.topup(id)).toMatchObject({ status: 'failed', failReason: null });
    expect(await reseller.balance()).toBe(100_000);
  });

  test('one last poll comes before the refund', async ({ world, reseller }) => {
    const { id, reference } = await buyPending(world, reseller);
    await world.advanceMinutes(A_DAY - 1);
    await world.biller.settle(reference, 'success', { report: false });

    await world.advanceMinutes(1);

    expect(await reseller.topup(id)).toMatchObject({ status: 'success' });
  });

  test('a success leaves the refund standing, and makes a case', async ({ world, reseller }) => {
    const { reference } = await buyPending(world, reseller);
    await world.advanceMinutes(A_DAY);

    await world.biller.settle(reference, 'success');

    expect(await reseller.balance()).toBe(100_000);
    expect(await world.cases()).toMatchObject([
      { kind: 'topup_unconfirmed', closedAt: expect.any(Date) },
      { kind: 'topup_succeeded_after_refund', closedAt: null },
    ]);
  });
});

describe('Check now', () => {
  test('finds the outcome at once', async ({ world, reseller }) => {
    const { id, reference } = await buyPending(world, reseller);
    await world.biller.settle(reference, 'success', { report: false });

    expect((await reseller.owner.post(`/topups/${id}/check`)).body.status).toBe('success');
  });

  test("says when the biller doesn't answer", async ({ world, reseller }) => {
    const { id } = await buyPending(world, reseller);
    world.biller.goDown();

    expect((await reseller.owner.post(`/topups/${id}/check`)).body.code).toBe('provider_unreachable');
  });

  test('works once the gap that it was told to wait has passed', async ({ world, reseller }) => {
    world.biller.secondsBetweenCalls = 60;
    const { id } = await buyPending(world, reseller);
    await reseller.owner.post(`/topups/${id}/check`);

    await world.advanceMinutes(1);

    expect(await reseller.owner.post(`/topups/${id}/check`)).toMatchObject({ status: 200 });
  });

  test("keeps to the biller's gap between calls", async ({ world, reseller }) => {
    world.biller.secondsBetweenCalls = 60;
    const { id } = await buyPending(world, reseller);

    expect((await reseller.owner.post(`/topups/${id}/check`)).body.code).toBe('check_too_soon');
  });
});

test('a top-up that is months old is refunded without asking, since asking could buy it anew', async ({
  world,
  reseller,
}) => {
  world.biller.setNextOutcome('topup', 'succeed_then_timeout');
  const { id } = await reseller.buy();

  await world.advanceMinutes(90 * 24 * 60);

  const topup = await world.db.selectFrom('topups').select('status').where('id', '=', id).executeTakeFirst();
  expect(topup).toEqual({ status: 'failed' });
});

test('a delivered top-up that is refunded while the biller is down becomes a case', async ({ world, reseller }) => {
  world.biller.setNextOutcome('topup', 'succeed_then_timeout');
  const { id } = await reseller.buy();
  world.biller.goDown();

  await world.advanceMinutes(24 * 60);

  expect(await world.cases()).toMatchObject([{ kind: 'topup_unconfirmed', subject: id, closedAt: null }]);
});
