import { expect, test } from 'vitest';
import { isOwnName } from './isOwnName';

const merchant = { ownerName: "Pemilik Ma'ruf", staticQrPayload: null };

test.each(['PEMILIK MARUF', "Bpk. Pemilik Ma'ruf", 'PEMILIK  MA RUF, SDR'])("%s is the owner's name", (name) => {
  expect(isOwnName(name, merchant)).toBe(true);
});

test.each(['PEMILIK', 'PEMILIK MARUF KEDUA', 'BPK', ''])("%j is not the owner's name", (name) => {
  expect(isOwnName(name, merchant)).toBe(false);
});
