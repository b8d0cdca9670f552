import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Reads the QR code in a PNG, with a decoder that shares no code with what drew it. */
export function decodeQr(png: Buffer): string {
  const { data, width, height } = PNG.sync.read(png);
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (code === null) throw new Error('The picture holds no readable QR code');
  return code.data;
}
