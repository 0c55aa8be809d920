import type { FileStore } from '@/services/files/files.types';

export function createFakeFileStore(): FileStore {
  const files = new Map<string, { name: string; bytes: Uint8Array }>();
  return {
    async save(name, content) {
      const uri = `memory://${name}`;
      files.set(uri, {
        name,
        bytes: typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content,
      });
      return { name, uri };
    },
    async read({ uri }) {
      const file = files.get(uri);
      if (!file) throw new Error(`No file at uri ${uri}.`);
      return file.bytes;
    },
    remove: async ({ uri }) => void files.delete(uri),
    list: async () => [...files].map(([uri, { name }]) => ({ name, uri })),
  };
}
