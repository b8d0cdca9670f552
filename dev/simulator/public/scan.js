import { showFailure, showSuccess } from './result.js';

document.getElementById('picture').addEventListener('change', (event) => scanFirst(event.target.files));
document.addEventListener('paste', (event) => scanFirst(event.clipboardData.files));

async function scanFirst([picture]) {
  if (picture === undefined) return;

  const payloadField = document.getElementById('payload');
  try {
    payloadField.value = await decode(picture);
    payloadField.focus();
    showSuccess('The code was read, and is ready to pay');
  } catch (error) {
    // Otherwise Pay would go to the code scanned before this one.
    payloadField.value = '';
    showFailure(error.message);
  }
}

async function decode(picture) {
  const bitmap = await createImageBitmap(picture);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  canvas.drawImage(bitmap, 0, 0);

  const code = window.jsQR(canvas.getImageData(0, 0, width, height).data, width, height);
  if (code === null) throw new Error('No QR code was found in that picture');
  return code.data;
}
