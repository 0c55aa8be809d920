/** Calls `onBack` in place of a browser's back button. A phone has no browser history. */
export function useBrowserBack(_isEnabled: boolean, _onBack: () => void): void {}
