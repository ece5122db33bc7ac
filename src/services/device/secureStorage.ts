import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type BaseOptions,
} from 'react-native-keychain';

import type { SecureStorage } from '../../types/deviceServices';
import NativeSharedStorage from './specs/NativeSharedStorage';

/** The keychain requires an account name, but finds an item by its service alone. */
const ACCOUNT_NAME = 'linkperch';

/** The access group lets the iOS extensions read the item. */
function getItemOptions(name: string): BaseOptions {
  const accessGroup = NativeSharedStorage.getAppGroup();
  return accessGroup ? { service: name, accessGroup } : { service: name };
}

export const secureStorage: SecureStorage = {
  getItem: async name => {
    const item = await getGenericPassword(getItemOptions(name));
    return item ? item.password : null;
  },
  setItem: async (name, value) => {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      ...getItemOptions(name),
      // The widgets refresh while the phone is locked, so neither platform may require authentication.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the item with name ${name}`);
  },
  removeItem: async name => {
    const isRemoved = await resetGenericPassword(getItemOptions(name));
    if (!isRemoved) throw new Error(`The keychain did not remove the item with name ${name}`);
  },
  listNames: () => getAllGenericPasswordServices(),
};
