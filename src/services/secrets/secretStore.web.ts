import type { SecretStore } from './secrets.types';

/** A browser has no secure storage, so a secret is held in memory and never written to disk. */
export function createSecretStore(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    location: 'memory',
    readSecret: async (name) => secrets.get(name) ?? null,
    async writeSecret(name, value) {
      secrets.set(name, value);
    },
    async removeSecret(name) {
      secrets.delete(name);
    },
  };
}
