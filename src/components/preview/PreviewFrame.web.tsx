import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import type { PreviewCommand, PreviewEvent, PreviewFrameProps } from './previewFrame.types';
import { createFrameDocument, PREVIEW_FRAME_TITLE } from './previewFrameDocument';

// A sandboxed frame has an opaque origin, so each side checks the message's source instead.
const FRAME_DOCUMENT = createFrameDocument(`
const emitEvent = (event) => parent.postMessage(event, '*');
addEventListener('message', ({ source, data }) => {
  if (source === parent && data.previewCommand) window.runPreviewCommand(data.previewCommand);
});`);

/** A frame is transparent only when its `color-scheme` equals that of its document. */
const FRAME_STYLE: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
  colorScheme: 'light',
};

export function PreviewFrame({ onConnect, onEvent }: PreviewFrameProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<PreviewEvent>): void {
      if (source === frameRef.current?.contentWindow) onEvent(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onEvent]);

  function sendCommand(previewCommand: PreviewCommand): void {
    frameRef.current?.contentWindow?.postMessage({ previewCommand }, '*');
  }

  return (
    <iframe
      ref={frameRef}
      title={PREVIEW_FRAME_TITLE}
      sandbox="allow-scripts"
      srcDoc={FRAME_DOCUMENT}
      style={FRAME_STYLE}
      onLoad={() => onConnect({ sendCommand })}
    />
  );
}
