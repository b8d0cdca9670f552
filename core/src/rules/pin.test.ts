import { expect, test } from 'vitest';
import { isEasyPin } from './pin';

test.each(['000000', '777777', '012345', '123456', '567890', '654321', '098765', '543210'])('%s is easy', (pin) => {
  expect(isEasyPin(pin)).toBe(true);
});

test.each(['135790', '123457', '111112'])('%s is not easy', (pin) => {
  expect(isEasyPin(pin)).toBe(false);
});
