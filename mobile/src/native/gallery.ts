import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { Device } from '../device/Device';

const WRITE_ONLY = true;

export const gallery: Device['gallery'] = {
  async requestPermission() {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    return granted;
  },
  async save(uri) {
    await Asset.create(uri);
  },
};
