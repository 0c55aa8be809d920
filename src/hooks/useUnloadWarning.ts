/** Makes the browser ask before it closes the page. A phone app has no page to unload. */
export function useUnloadWarning(_isEnabled: boolean): void {}
