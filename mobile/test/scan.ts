import type { screen } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { Path } from 'react-native-svg';
import { findOne } from './search';

type Element = ReturnType<typeof screen.getByRole>;

const PIXELS_PER_MODULE = 4;
const MARGIN_MODULES = 4;
const BYTES_PER_PIXEL = 4;

/** Waits for a code to be on screen, and reads it as a payer's camera would. */
export async function scanScreen() {
  return scan(await findOne('QRIS code', (top) => top.queryAllByRole('img', { name: 'QRIS code' })));
}

/** Paints a code's SVG path into pixels, for a decoder that shares nothing with the library that drew it. */
export function scan(code: Element) {
  const { d: path, strokeWidth: moduleSize } = code.findByType(Path).props;
  const toPixels = (length: number) => Math.round((length / moduleSize + MARGIN_MODULES) * PIXELS_PER_MODULE);
  const strokes = [...path.matchAll(/M(\S+) (\S+) L(\S+)/g)].map(([, left, middle, right]) => ({
    left: toPixels(Number(left)),
    right: toPixels(Number(right)),
    top: toPixels(Number(middle) - moduleSize / 2),
  }));

  const side = Math.max(...strokes.map(({ right }) => right)) + MARGIN_MODULES * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(side * side * BYTES_PER_PIXEL).fill(255);
  for (const { left, right, top } of strokes) {
    for (let row = top; row < top + PIXELS_PER_MODULE; row += 1) {
      pixels.fill(0, (row * side + left) * BYTES_PER_PIXEL, (row * side + right) * BYTES_PER_PIXEL);
    }
  }

  const reading = jsQR(pixels, side, side);
  if (reading === null) throw new Error("The drawn code can't be read");
  return reading.data;
}
