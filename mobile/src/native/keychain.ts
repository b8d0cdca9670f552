import { deleteItem, getItem, setItem, type SensitiveInfoOptions } from 'react-native-sensitive-info';
import type { Keychain } from '../device/Device';

// The library's default access control would ask for a fingerprint at every start.
const options: SensitiveInfoOptions = { service: 'id.qrismerchant.app', accessControl: 'none' };

export const keychain: Keychain = {
  async read(key) {
    const item = await getItem(key, options);
    return item?.value ?? null;
  },
  async write(key, value) {
    await setItem(key, value, options);
  },
  async remove(key) {
    await deleteItem(key, options);
  },
};
