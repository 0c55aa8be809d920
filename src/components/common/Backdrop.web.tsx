import type { CSSProperties, ReactElement } from 'react';

const STYLE: CSSProperties = { position: 'absolute', inset: 0, cursor: 'pointer' };

/** A plain element, because the modal's focus trap would focus a `Pressable` before the content. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return <div aria-hidden onClick={onPress} style={STYLE} />;
}
