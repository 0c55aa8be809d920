import type { ReactNode } from 'react';

export interface OverlayHostProps {
  /** What a screen reader calls the dialog. */
  label: string;
  /** Called for the back button of Android or a browser, the Escape key and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}
