/** A module behind an `import()`, whose exports can be read synchronously once it has loaded. */
export class LazyModule<Exports> {
  loadedExports: Exports | undefined;

  constructor(private readonly importModule: () => Promise<Exports>) {}

  async load(): Promise<Exports> {
    this.loadedExports ??= await this.importModule();
    return this.loadedExports;
  }
}
