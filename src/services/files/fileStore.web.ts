import type { FileReference, FileStore } from './files.types';

/** A file on the web is a Blob behind an object URL, which lasts until the page closes. */
export function createFileStore(): FileStore {
  const savedFiles = new Map<string, FileReference>();

  async function remove({ name, uri }: FileReference): Promise<void> {
    URL.revokeObjectURL(uri);
    if (savedFiles.get(name)?.uri === uri) savedFiles.delete(name);
  }

  return {
    async save(name, content) {
      const previousFile = savedFiles.get(name);
      if (previousFile) await remove(previousFile);
      const blob = new Blob([typeof content === 'string' ? content : content.slice()], {
        type: 'application/octet-stream',
      });
      const file = { name, uri: URL.createObjectURL(blob) };
      savedFiles.set(name, file);
      return file;
    },
    read: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    remove,
    list: async () => [...savedFiles.values()],
  };
}
