import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { openApp } from '../../test/app';
import { charge, typeAmount } from '../../test/charge';
import { openPos, ringUpAmount, takeQris } from '../../test/pos';
import { press, see } from '../../test/user';

const WIDTH = 360;
const DIGIT_WIDTH = 0.6;

beforeEach(async () => {
  Dimensions.set({ window: { width: WIDTH, height: 740, scale: 2, fontScale: 2 } });
  await openApp();
});

/** The sizes that a phone at 200% draws a text in. */
function drawnSize(text) {
  const { fontSize, lineHeight } = StyleSheet.flatten(text.props.style);
  const scale = text.props.allowFontScaling === false ? 1 : 2;
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

test('ordinary text doubles', async () => {
  expect(drawnSize(await see("Today's income"))).toEqual({ fontSize: 32, lineHeight: 44 });
});

test('a title grows by half, and so does its line', async () => {
  expect(drawnSize(await see('Warung Sederhana'))).toEqual({ fontSize: 33, lineHeight: 42 });
});

test('a long discount fits the width of the screen', async () => {
  await openPos();
  await ringUpAmount(5_000);
  await press('Discount');

  await typeAmount(9_000_000_000);

  const { fontSize } = drawnSize(screen.getByText('Rp9.000.000.000'));
  expect('Rp9.000.000.000'.length * DIGIT_WIDTH * fontSize).toBeLessThan(WIDTH);
});

test('a code can still be cancelled', async () => {
  await charge(25_000);

  await press('Cancel');
  await press('Cancel code');

  expect(await see('Cancelled')).toBeVisible();
});

test('a sale can still be paid another way', async () => {
  await openPos();
  await ringUpAmount(5_000);
  await takeQris();

  await press('Pay another way');

  expect(await see('Exact amount')).toBeVisible();
});
