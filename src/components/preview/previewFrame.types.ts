import type { RenderedDocument } from '@/domain/rendering/renderHtmlDocument';

/** Sent from the app to the frame, which runs the commands in order. */
export type PreviewCommand =
  | { type: 'addFont'; family: string; css: string }
  /** Of consecutive renders that are still queued, only the last is laid out. */
  | { type: 'render'; content: RenderedDocument }
  /** Counts the pages of `content` without showing it. */
  | { type: 'measure'; content: RenderedDocument }
  | { type: 'highlight'; bulletId: string | null }
  | { type: 'zoom'; zoomPercent: number };

export type PreviewEvent =
  | { type: 'rendered'; pageCount: number }
  | { type: 'measured'; pageCount: number }
  | { type: 'zoomed'; zoomPercent: number }
  | { type: 'failed' };

export interface PreviewConnection {
  sendCommand: (command: PreviewCommand) => void;
}

export interface PreviewFrameProps {
  /** Called each time that the frame has loaded, at which point it is empty. */
  onConnect: (connection: PreviewConnection) => void;
  onEvent: (event: PreviewEvent) => void;
}
