import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { createSecretStore } from './secretStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('writes a secret that cannot move to another device', async () => {
  await createSecretStore().writeSecret('name', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('reads an absent secret as null', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);
  expect(await createSecretStore().readSecret('name')).toBeNull();
});

test('removes a secret from secure storage', async () => {
  await createSecretStore().removeSecret('name');
  expect(deleteItemAsync).toHaveBeenCalledWith('name');
});
