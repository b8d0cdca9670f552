import { Directory, File, Paths } from 'expo-file-system';
import type { Download } from '../device/Device';

export async function downloadFile({ url, headers, fileName, onProgress, signal }: Download): Promise<string> {
  // Only the latest download is kept, since each holds the shop's figures.
  const folder = new Directory(Paths.cache, 'downloads');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, fileName);
  await File.downloadFileAsync(url, file, {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  return file.uri;
}
