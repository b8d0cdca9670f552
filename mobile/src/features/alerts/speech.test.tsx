import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, phone, restartApp, shop, world } from '../../../test/app';
import { eventually, press } from '../../../test/user';

async function turnSpeechOn() {
  await openApp();
  await press('Settings');
  fireEvent(await screen.findByLabelText('Speak the amount'), 'valueChange', true);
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

test('preferences that were saved before the phone could speak still open', async () => {
  await openApp();
  await phone.database.query(
    `REPLACE INTO stored_values VALUES ('preferences', '{"language":"id","paymentSound":true}')`,
  );

  restartApp();

  expect(await screen.findByRole('button', { name: 'Pengaturan' })).toBeVisible();
});
