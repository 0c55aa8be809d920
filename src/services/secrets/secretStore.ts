import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecretStore } from './secrets.types';

export function createSecretStore(): SecretStore {
  return {
    location: 'secureStorage',
    readSecret: (name) => getItemAsync(name),
    // This accessibility level keeps the value from moving to another device in an iOS backup.
    writeSecret: (name, value) =>
      setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
    removeSecret: (name) => deleteItemAsync(name),
  };
}
