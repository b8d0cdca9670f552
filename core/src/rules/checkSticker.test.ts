import { expect, test } from 'vitest';
import { checkSticker } from './checkSticker';
import { qrisChecksum } from './qris';

function field(tag: string, value: string) {
  return tag + String(value.length).padStart(2, '0') + value;
}

function account(tag: string, pan: string, size = 'UMI') {
  return field(tag, field('00', 'COM.EXAMPLE.WWW') + field('01', pan) + field('03', size));
}

/** Always with our name and our NMID. */
function sticker(accounts: string, initiation = '11') {
  const national = field('51', field('02', 'ID1020000000001'));
  const text = `000201${field('01', initiation)}${accounts}${national}5303360${field('59', 'WARUNG')}6304`;
  return text + qrisChecksum(text);
}

const OUR_ACCOUNT = account('26', '936000000000000011');
const OURS = sticker(OUR_ACCOUNT);

test('our own code is ours', () => {
  expect(checkSticker(OURS, OURS).verdict).toBe('ours');
});

test("a sticker printed before the business's size changed is still ours", () => {
  expect(checkSticker(sticker(account('26', '936000000000000011', 'UKE')), OURS).verdict).toBe('ours');
});

test.for([
  ['in place of ours', account('26', '936000000000000099')],
  ['beside ours', OUR_ACCOUNT + account('27', '936000000000000099')],
  ['under a card network', field('02', '4000000000000099') + OUR_ACCOUNT],
  ["that can't be read", OUR_ACCOUNT + field('27', 'x936000000000000099')],
])("our name and NMID, with another account %s, is another's", ([, accounts]) => {
  expect(checkSticker(sticker(accounts), OURS).verdict).toBe('another');
});

test("our dynamic code is told apart, since it won't work as a sticker", () => {
  expect(checkSticker(sticker(OUR_ACCOUNT, '12'), OURS).verdict).toBe('ours_for_one_payment');
});

test('a link is unreadable', () => {
  expect(checkSticker('https://example.com/bayar', OURS).verdict).toBe('unreadable');
});
