import type { Role } from 'react-native';

/** A phone's system activates a focused control by itself. */
export function getKeyboardProps(_role: Role): object {
  return {};
}
