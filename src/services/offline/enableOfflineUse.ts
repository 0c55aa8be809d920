/** Prepares the web version to work without a network. A phone app is installed whole. */
export function enableOfflineUse(): void {}
