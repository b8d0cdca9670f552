import { expect, test } from 'vitest';
import { readBuildSettings } from '../../mobile/buildSettings';

test('a debug build talks to the development server', () => {
  expect(readBuildSettings({}, { isRelease: false }).PUBLIC_URL).toBe('http://localhost:3000');
});

test('a debug build can talk to a computer on the same Wi-Fi', () => {
  const settings = readBuildSettings({ PUBLIC_URL: 'http://192.168.1.20:3000' }, { isRelease: false });

  expect(settings.PUBLIC_URL).toBe('http://192.168.1.20:3000');
});

test('a slash at the end of the address is dropped', () => {
  const settings = readBuildSettings({ PUBLIC_URL: 'https://pay.example.com/' }, { isRelease: true });

  expect(settings.PUBLIC_URL).toBe('https://pay.example.com');
});

test.each([undefined, '', 'pay.example.com', 'http://pay.example.com', 'https://localhost:3000', 'https://127.0.0.1'])(
  'a release is refused with the address %j',
  (address) => {
    expect(() => readBuildSettings({ PUBLIC_URL: address }, { isRelease: true })).toThrow('public https address');
  },
);
