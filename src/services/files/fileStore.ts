import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './files.types';

export function createFileStore(): FileStore {
  const directory = new Directory(Paths.cache, 'files');
  return {
    async save(name, content) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      return { name, uri: file.uri };
    },
    read: async ({ uri }) => new File(uri).bytes(),
    async remove({ uri }) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    list: async () =>
      directory.exists ? directory.list().map(({ name, uri }) => ({ name, uri })) : [],
  };
}
