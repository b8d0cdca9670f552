import { screen } from '@testing-library/react-native';
import { openApp, phone, shop, world } from '../../../test/app';
import { eventually, press, see, type } from '../../../test/user';

async function openStaff() {
  await openApp();
  await press('Settings');
  await press(/^Staff/);
}

async function fillInvitation(phoneNumber: string, email = '') {
  await openStaff();
  await press('Invite a cashier');
  await type("Cashier's name", 'Kasir Sore');
  await type("Cashier's phone number", phoneNumber);
  await type('Email (optional)', email);
}

async function invite(phoneNumber: string, email?: string) {
  await fillInvitation(phoneNumber, email);
  await press('Invite');
}

test('an invitation is listed as waiting', async () => {
  await invite('+62 812-3456-7890');

  expect(await see('0812-3456-7890 · Waiting')).toBeVisible();
  expect(phone.toasts).toEqual(['Kasir Sore is invited']);
});

test('an invitation with an address is also mailed', async () => {
  await invite('081234567890', 'kasir@example.com');
  await see(/Waiting/);

  await world.runDueWork();

  expect(world.mailer.inbox()).toMatchObject([{ to: 'kasir@example.com' }]);
});

test('an invitation can be shared, with the number to sign in with', async () => {
  await invite('081234567890');

  await press('Share the invitation with Kasir Sore');

  expect(phone.sharedTexts).toEqual([expect.stringContaining('sign in with 0812-3456-7890')]);
});

test("the owner's own number is refused, and what was typed stays", async () => {
  await invite(shop.owner.phone);

  expect(await see('This number is already in your shop.')).toBeVisible();
  expect(screen.getByLabelText("Cashier's name")).toHaveDisplayValue('Kasir Sore');
});

test('an invitation sent again after a lost reply is mailed once', async () => {
  await fillInvitation('081234567890', 'kasir@example.com');
  phone.network.loseReplies();
  await press('Invite');
  await see("You're offline");
  phone.network.turnOn();

  await press('Invite');
  await see(/Waiting/);

  await world.runDueWork();
  expect(world.mailer.inbox()).toHaveLength(1);
});

test('the open list shows a cashier as soon as they join', async () => {
  const invited = await world.signInNewUser();
  await invite(invited.phone);
  await see(/Waiting/);

  const [offer] = (await invited.get('/invitations')).body.items;
  await invited.post(`/invitations/${offer.id}/accept`);

  expect(await see('Cashiers')).toBeVisible();
  expect(screen.queryByText(/Waiting/)).not.toBeOnTheScreen();
});

test('a deleted invitation is no longer offered', async () => {
  const invited = await world.signInNewUser();
  await invite(invited.phone);

  await press('Delete the invitation to Kasir Sore');
  await press('Yes, delete');

  await see('No cashiers yet');
  expect((await invited.get('/invitations')).body.items).toEqual([]);
});

test('removing a cashier ends their session', async () => {
  const cashier = await shop.addCashier();
  await openStaff();

  await press('Remove Kasir Pagi');
  await press('Yes, remove');

  await see('No cashiers yet');
  expect((await cashier.get('/home')).status).toBe(401);
});

test('offline, a removal says that it failed, and the cashier stays listed', async () => {
  await shop.addCashier();
  await openStaff();
  await press('Remove Kasir Pagi');
  phone.network.turnOff();

  await press('Yes, remove');

  expect(await see("You're offline")).toBeVisible();
  expect(screen.getByText('Cashiers')).toBeOnTheScreen();
});

test("a removed cashier's open app returns to Sign-in and forgets the shop's figures", async () => {
  const cashier = await shop.addCashier();
  await openApp(cashier);

  await shop.owner.delete(`/staff/${cashier.uid}`);

  expect(await see('Your session has ended. Sign in again.')).toBeVisible();
  await eventually(async () => expect(await phone.database.query('SELECT * FROM saved_replies')).toEqual([]));
});
