export interface FileReference {
  name: string;
  uri: string;
}

export interface PickedFile extends FileReference {
  /** The size in bytes, known before the file is read. */
  size: number;
}

/** Temporary files: imports, exports and backups on their way into or out of the app. */
export interface FileStore {
  /** Replaces a file of the same name. A string is written as UTF-8. */
  save: (name: string, content: Uint8Array | string) => Promise<FileReference>;
  read: (file: FileReference) => Promise<Uint8Array>;
  remove: (file: FileReference) => Promise<void>;
  /** The files written by `save`. */
  list: () => Promise<FileReference[]>;
}

export interface FilePicker {
  /** Opens the system picker. Resolves to `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
