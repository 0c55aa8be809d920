/** Files reach the phone app through the system picker only, so there is nothing to draw. */
export function FileDropTarget(): null {
  return null;
}
