import { screen } from '@testing-library/react-native';
import { succeeding } from '../../../../test/support/client';
import { openApp, phone, restartApp, shop, untilLive, world } from '../../../test/app';
import { typeAmount } from '../../../test/charge';
import { cashSale, restartOfflineWith } from '../../../test/queuedSales';
import { eventually, press, see, seeLabel, type } from '../../../test/user';
import { saveLocalShift } from '../../offline/localShifts';

const shiftsOnServer = async () => (await shop.owner.get('/shifts')).body.items;

async function openShift(openingFloat: number) {
  await press('Shifts');
  await press('Open shift');
  await typeAmount(openingFloat);
  await press('Open shift');
  await see('Cash out');
}

async function payOut(amount: number, note: string) {
  await press('Cash out');
  await typeAmount(amount);
  await type('What for', note);
  await press('Save');
  await see('Cash in and out');
}

async function closeShift(counted: number) {
  await press('Close shift');
  await typeAmount(counted);
  await press('Close shift');
  await press('Yes, close');
  await see('Share summary');
}

async function recordOnAnotherPhone(fields = {}) {
  const openedAt = world.clock.now().toISOString();
  const usual = {
    id: phone.newId(),
    cashierUid: shop.owner.uid,
    openedAt,
    openingFloat: 100_000,
    movements: [],
    closing: null,
  };
  await succeeding(shop.owner.post('/shifts', { ...usual, ...fields }));
  return { ...usual, ...fields };
}

test('a closed shift shows what was expected, what was counted and the difference, and can be shared', async () => {
  await openApp();
  await openShift(100_000);
  await shop.owner.post('/sales', { ...cashSale(18_000), method: 'cash' });
  await seeLabel('Cash sales (1): +Rp18.000');
  await payOut(5_000, 'Es batu');

  await closeShift(110_000);
  await press('Share summary');

  expect(screen.getByText('Rp3.000 short')).toBeVisible();
  expect(phone.sharedTexts[0]).toContain('Expected in the drawer: Rp113.000\nCounted: Rp110.000\nDifference: -Rp3.000');
});

test('a whole shift works offline, with its unsynced sale, and reaches the server later', async () => {
  await openApp();
  phone.network.turnOff();
  await openShift(100_000);
  await restartOfflineWith([cashSale(18_000)]);
  await press('Shifts');
  await press('Go to my shift');

  await closeShift(118_000);
  expect(screen.getByText('Adds up')).toBeVisible();

  phone.network.turnOn();
  const synced = [{ cashSales: { total: 18_000 }, closing: { counted: 118_000 } }];
  await eventually(async () => expect(await shiftsOnServer()).toMatchObject(synced));
});

test('a sale counts once after it has synced', async () => {
  await openApp();
  await openShift(100_000);
  await restartOfflineWith([cashSale(18_000)]);
  await press('Shifts');
  await press('Go to my shift');

  phone.network.turnOn();
  await eventually(async () => expect(await shop.transactions()).toHaveLength(1));
  await shop.owner.post('/sales', { ...cashSale(1_000), method: 'cash' });

  expect(await seeLabel('Cash sales (2): +Rp19.000')).toBeVisible();
});

test("a shift opened on another phone before midnight goes on here, with both days' sales", async () => {
  await recordOnAnotherPhone();
  await shop.owner.post('/sales', { ...cashSale(18_000), method: 'cash' });
  await world.advanceMinutes(15 * 60);
  await shop.owner.post('/sales', { ...cashSale(2_000), method: 'cash' });
  await openApp();

  await press('Shifts');
  await press('Go to my shift');

  expect(await seeLabel('Expected in the drawer: Rp120.000')).toBeVisible();
});

test("the owner sees a cashier's shift, and how it came out", async () => {
  const cashier = await shop.addCashier();
  await recordOnAnotherPhone({
    cashierUid: cashier.uid,
    closing: { counted: 95_000, closedAt: '2025-03-14T11:00:00+07:00' },
  });
  await openApp();

  await press('Shifts');

  expect(await screen.findByRole('button', { name: 'Kasir Pagi' })).toHaveTextContent(/Rp5\.000 short/);
});

test('cash noted offline, on a shift that another phone has closed, is shown as not accepted', async () => {
  const shift = await recordOnAnotherPhone();
  await openApp();
  await press('Shifts');
  await press('Go to my shift');
  phone.network.turnOff();
  await payOut(5_000, 'Es batu');
  await recordOnAnotherPhone({ ...shift, closing: { counted: 100_000, closedAt: world.clock.now().toISOString() } });

  phone.network.turnOn();

  expect(await see(/wasn't accepted/)).toBeVisible();
  expect(await see('Share summary')).toBeVisible();
});

test("cash paid out offline is recorded, even when the owner's count came first", async () => {
  const cashier = await shop.addCashier();
  const shift = await recordOnAnotherPhone({ cashierUid: cashier.uid });
  await openApp(cashier);
  await press('Shifts');
  await press('Go to my shift');
  phone.network.turnOff();
  await payOut(20_000, 'Gas');
  await closeShift(80_000);
  world.clock.advanceMinutes(10);
  await recordOnAnotherPhone({ ...shift, closing: { counted: 80_500, closedAt: world.clock.now().toISOString() } });

  phone.network.turnOn();

  expect(await see('Rp500 over')).toBeVisible();
  expect(await seeLabel('Counted on this phone: Rp80.000')).toBeVisible();
});

test("a cashier's app doesn't ask after a shift that someone else left open on the phone", async () => {
  const record = await recordOnAnotherPhone();
  await openApp(await shop.addCashier());
  await saveLocalShift(phone.database, { merchantId: shop.id, record, status: 'synced' });
  let hasAsked = false;
  phone.network.whenPhoneSends(`/shifts/${record.id}`, () => (hasAsked = true));

  restartApp();
  await untilLive();

  expect(hasAsked).toBe(false);
});
