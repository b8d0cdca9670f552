import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import type { Shop } from '../../../../test/support/shop';

async function invite(shop: Shop, phone: string, fields = {}) {
  const { body } = await shop.owner.post('/staff/invitations', {
    id: randomUUID(),
    name: 'Kasir Pagi',
    phone,
    ...fields,
  });
  return body;
}

describe('an invited number', () => {
  test('is offered the shop, however the owner wrote the number', async ({ world, shop }) => {
    const user = await world.signInNewUser();

    await invite(shop, user.phone.replace('+62', '0'));

    expect((await user.get('/invitations')).body.items).toMatchObject([{ businessName: 'Warung Sederhana' }]);
  });

  test('sees nothing of the shop until it accepts', async ({ world, shop }) => {
    const user = await world.signInNewUser();

    await invite(shop, user.phone);

    expect(await user.get('/home')).toMatchObject({ status: 403 });
  });

  test('becomes one cashier, though it accepts twice', async ({ world, shop }) => {
    const user = await world.signInNewUser();
    const { id } = await invite(shop, user.phone);

    await user.post(`/invitations/${id}/accept`);
    const { body } = await user.post(`/invitations/${id}/accept`);

    expect(body.member).toEqual({ merchantId: shop.id, role: 'cashier' });
    expect((await shop.owner.get('/staff')).body).toMatchObject({
      cashiers: [{ name: 'Kasir Pagi' }],
      invitations: [],
    });
  });

  test('may decline, which the owner sees', async ({ world, shop }) => {
    const user = await world.signInNewUser();
    const { id } = await invite(shop, user.phone);

    await user.post(`/invitations/${id}/decline`);

    expect((await user.get('/invitations')).body.items).toEqual([]);
    expect((await shop.owner.get('/staff')).body.invitations).toMatchObject([{ status: 'declined' }]);
  });

  test('joins one shop when it accepts two at once', async ({ world, shop }) => {
    const user = await world.signInNewUser();
    const invitations = [await invite(shop, user.phone), await invite(await world.openShop(), user.phone)];

    const replies = await Promise.all(invitations.map(({ id }) => user.post(`/invitations/${id}/accept`)));

    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });

  test("can't accept after 7 days", async ({ world, shop }) => {
    const user = await world.signInNewUser();
    const { id } = await invite(shop, user.phone);

    world.clock.advanceMinutes(7 * 24 * 60);

    expect((await user.post(`/invitations/${id}/accept`)).body.code).toBe('invitation_closed');
  });

  test("can't accept once the owner has withdrawn", async ({ world, shop }) => {
    const user = await world.signInNewUser();
    const { id } = await invite(shop, user.phone);

    await shop.owner.delete(`/staff/invitations/${id}`);

    expect((await user.post(`/invitations/${id}/accept`)).body.code).toBe('invitation_closed');
  });
});

test("another number can't accept an invitation", async ({ world, shop }) => {
  const { id } = await invite(shop, '081234567890');
  const user = await world.signInNewUser();

  expect(await user.post(`/invitations/${id}/accept`)).toMatchObject({ status: 404 });
});

test("inviting a number doesn't reveal that it is in another shop", async ({ world, shop }) => {
  const neighbour = await world.openShop();

  expect(await invite(shop, neighbour.owner.phone)).toMatchObject({ status: 'open' });
});

test("inviting one of the shop's own members is refused", async ({ shop }) => {
  expect(await invite(shop, shop.owner.phone)).toMatchObject({ code: 'already_staff' });
});

test('a new invitation to a number replaces the old one', async ({ shop }) => {
  await invite(shop, '081234567890');

  await invite(shop, '081234567890', { name: 'Kasir Sore' });

  expect((await shop.owner.get('/staff')).body.invitations).toMatchObject([{ name: 'Kasir Sore' }]);
});

test('the 101st invitation in a day is refused', async ({ shop }) => {
  for (let count = 0; count < 100; count++) await invite(shop, '081234567890');

  expect(await invite(shop, '081234567890')).toMatchObject({ code: 'too_many_invitations' });
});

test('an invitation with an address is mailed once, though the request is repeated', async ({ world, shop }) => {
  const fields = { id: randomUUID(), email: 'kasir@example.com' };
  await invite(shop, '081234567890', fields);
  await invite(shop, '081234567890', fields);

  await world.runDueWork();

  expect(world.mailer.inbox()).toMatchObject([
    { to: 'kasir@example.com', text: expect.stringContaining('0812-3456-7890') },
  ]);
});
