export interface SecretStore {
  /** `secureStorage` outlasts the process. `memory` ends when the page is closed or reloaded. */
  location: 'secureStorage' | 'memory';
  readSecret: (name: string) => Promise<string | null>;
  writeSecret: (name: string, value: string) => Promise<void>;
  removeSecret: (name: string) => Promise<void>;
}
