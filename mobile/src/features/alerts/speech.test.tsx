import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, phone, restartApp, shop, world } from '../../../test/app';
import { eventually, press, seeLabel } from '../../../test/user';

async function turnSpeechOn() {
  await openApp();
  await press('Settings');
  fireEvent(await seeLabel('Speak the amount'), 'valueChange', true);
  await eventually(() => expect(screen.getByLabelText('Speak the amount')).toHaveProp('value', true));
}

test('the phone says nothing unless it is asked to', async () => {
  await openApp();

  await shop.paySticker(50_000);

  await eventually(() => expect(phone.chimes).toBe(1));
  expect(phone.spoken).toEqual([]);
});

test("turning it on plays a sample that can't pass for a payment", async () => {
  await turnSpeechOn();

  expect(phone.spoken).toEqual(['Ini hanya tes suara.']);
});

test("the phone says the amount in a soundbox's words", async () => {
  await turnSpeechOn();

  await shop.paySticker(50_000);

  await eventually(() =>
    expect(phone.spoken.slice(1)).toEqual(['Pembayaran QRIS sebesar lima puluh ribu rupiah berhasil diterima.']),
  );
});

test('a payment made over five minutes ago is said to be an earlier one', async () => {
  await turnSpeechOn();

  await world.gateway.sendNotice(shop.notice({ paidAt: '2025-03-14T09:50:00+07:00' }));

  await eventually(() => expect(phone.spoken[1]).toMatch(/^Pembayaran sebelumnya/));
});

test('the words wait for the chime, which would drown their start', async () => {
  await turnSpeechOn();
  let saidBeforeChime: string[] | undefined;
  phone.chime = async () => void (saidBeforeChime = phone.spoken.slice(1));

  await shop.paySticker(50_000);

  await eventually(() => expect(phone.spoken).toHaveLength(2));
  expect(saidBeforeChime).toEqual([]);
});

test('after a short gap, each new payment is said and a run of old ones is not', async () => {
  await turnSpeechOn();
  phone.network.turnOff();
  await world.gateway.sendNotice(shop.notice({ paidAt: '2025-03-14T09:00:00+07:00' }));
  await world.gateway.sendNotice(shop.notice({ paidAt: '2025-03-14T09:10:00+07:00' }));
  await shop.paySticker(2_000);
  await shop.paySticker(3_000);

  phone.network.turnOn();

  await eventually(() =>
    expect(phone.spoken.slice(1)).toEqual([expect.stringContaining('dua ribu'), expect.stringContaining('tiga ribu')]),
  );
});

test('preferences that were saved before the phone could speak still open', async () => {
  await openApp();
  await phone.database.query(
    `REPLACE INTO stored_values VALUES ('preferences', '{"language":"id","paymentSound":true}')`,
  );

  restartApp();

  expect(await screen.findByRole('button', { name: 'Pengaturan' })).toBeVisible();
});
