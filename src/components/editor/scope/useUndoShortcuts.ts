/** React Native reports no key combinations, so on a phone undo and redo are the header's buttons. */
export function useUndoShortcuts(): void {}
