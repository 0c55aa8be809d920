import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PreviewCommand, PreviewEvent, PreviewFrameProps } from './previewFrame.types';
import { createFrameDocument, PREVIEW_FRAME_TITLE } from './previewFrameDocument';

const SOURCE = {
  html: createFrameDocument(
    'const emitEvent = (event) => window.ReactNativeWebView.postMessage(JSON.stringify(event));',
  ),
};

/** WebView opens a URL outside this list in the browser; inside it, `isFrameDocument` decides. */
const ORIGIN_WHITELIST = ['*'];

function isFrameDocument({ url }: { url: string }): boolean {
  return url === 'about:blank';
}

export function PreviewFrame({ onConnect, onEvent }: PreviewFrameProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  // The system may end the WebView's process to free memory, which leaves it blank.
  const [instanceKey, setInstanceKey] = useState(0);
  const replaceWebView = (): void => setInstanceKey((key) => key + 1);

  function sendCommand(command: PreviewCommand): void {
    webViewRef.current?.injectJavaScript(
      `window.runPreviewCommand(${JSON.stringify(command)}); true;`,
    );
  }

  return (
    <WebView
      key={instanceKey}
      ref={webViewRef}
      aria-label={PREVIEW_FRAME_TITLE}
      source={SOURCE}
      style={styles.webView}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isFrameDocument}
      onLoad={() => onConnect({ sendCommand })}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as PreviewEvent)}
      onError={() => onEvent({ type: 'failed' })}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      textZoom={100}
      setBuiltInZoomControls={false}
      bounces={false}
      dataDetectorTypes="none"
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: 'transparent' },
});
