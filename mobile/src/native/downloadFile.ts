import { File, Paths } from 'expo-file-system';
import type { Download } from '../device/Device';

export async function downloadFile({ url, headers, fileName, onProgress, signal }: Download): Promise<string> {
  const file = new File(Paths.cache, fileName);
  await File.downloadFileAsync(url, file, {
    headers,
    signal,
    // Replaces an earlier download of the same name.
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  return file.uri;
}
