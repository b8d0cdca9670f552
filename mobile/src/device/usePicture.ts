import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useDevice } from './DeviceContext';

type Picture = {
  /** Goes on the view to take the picture of. */
  subjectRef: RefObject<View | null>;
  /** Gives a PNG file's URI. */
  takePicture: () => Promise<string>;
  sharePicture: () => Promise<void>;
};

export function usePicture(): Picture {
  const device = useDevice();
  const subjectRef = useRef<View>(null);

  async function takePicture(): Promise<string> {
    if (subjectRef.current === null) throw new Error('The view to take a picture of is not mounted');
    return device.captureView(subjectRef.current);
  }

  return { subjectRef, takePicture, sharePicture: async () => device.shareImage(await takePicture()) };
}
