import jsQR from 'jsqr';
import type { ReactElement } from 'react';
import type { ScannerProps } from '../../mobile/src/device/Device';

/** Stands in for the camera with a picture of a code, or its text. */
export function BrowserScanner({ onScan }: ScannerProps): ReactElement {
  async function scanPicture(file: File | undefined): Promise<void> {
    if (file) onScan(decode(await createImageBitmap(file)));
  }

  return (
    <div className="scanner">
      <label>
        Choose a picture of a code
        <input type="file" accept="image/*" onChange={({ target }) => scanPicture(target.files?.[0])} />
      </label>
      <label>
        Or paste its text
        <input onChange={({ target }) => onScan(target.value)} />
      </label>
    </div>
  );
}

function decode(picture: ImageBitmap): string {
  const { width, height } = picture;
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  if (!canvas) throw new Error('This browser has no canvas');
  canvas.drawImage(picture, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data ?? '';
}
