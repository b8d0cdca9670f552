import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Download } from '../device/Device';

const downloads = new Directory(Paths.cache, 'downloads');
const pictures = new Directory(Paths.cache, 'pictures');
/** Another app may read a picture some time after it was shared, so the next one must not delete it. */
const PICTURES_KEPT = 20;

/** Only the latest download is kept, since it can be large and the phone has little room. */
export async function downloadFile({ url, headers, fileName, onProgress, signal }: Download): Promise<string> {
  remove(downloads);
  downloads.create();
  const file = new File(downloads, fileName);
  await File.downloadFileAsync(url, file, {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  return file.uri;
}

/** The file is written here, since the library would put it in a folder of its own choosing, out of `removeFiles`' reach. */
export async function captureView(view: View): Promise<string> {
  // iOS's default way of capturing gives a blank picture of a large view, and reports success.
  const picture = await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });

  pictures.create({ idempotent: true });
  removeOldPictures();
  const file = new File(pictures, `${Date.now()}-${randomUUID()}.png`);
  file.write(picture, { encoding: 'base64' });
  return file.uri;
}

export async function removeFiles(): Promise<void> {
  remove(downloads);
  remove(pictures);
}

function removeOldPictures(): void {
  const newestFirst = pictures.list().sort((first, second) => second.name.localeCompare(first.name));
  newestFirst.slice(PICTURES_KEPT).forEach((picture) => picture.delete());
}

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}
