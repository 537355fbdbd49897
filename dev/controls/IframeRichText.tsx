import type { EditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { RichTextViewProps } from '../../src/services/richTextView';
import { useWebViewHandle } from '../../test/fakes/richTextView';

const FONT_FAMILY = 'Inter Variable';
const FONT_URLS = {
  normal: '/vendor/inter/files/inter-latin-opsz-normal.woff2',
  italic: '/vendor/inter/files/inter-latin-opsz-italic.woff2',
};

/** Returns the globals that tentap's `RichText` injects before its page starts. */
function getPageGlobals({ bridgeExtensions = [], initialContent, editable }: EditorBridge) {
  const configEntries = bridgeExtensions.map(({ name, config, extendConfig }) => [
    name,
    { optionsConfig: config, extendConfig },
  ]);
  return {
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configEntries)),
    whiteListBridgeExtensions: bridgeExtensions.map(({ name }) => name),
    initialContent,
    editable,
    disableColorHighlight: true,
    contentInjected: true,
  };
}

/** A WebView's injected scripts are exempt from the page's CSP. An iframe's need the nonce. */
function runScript(page: Document, source: string): void {
  const script = page.createElement('script');
  script.nonce = page.querySelector('script')?.nonce ?? '';
  script.textContent = source;
  page.head.append(script);
  script.remove();
}

/** Inter stands in for San Francisco. The page's CSP blocks font URLs, so it is given the bytes. */
async function addPreviewFont(page: Document): Promise<void> {
  Object.assign(page.body.style, { fontFamily: `'${FONT_FAMILY}'`, letterSpacing: '-0.018em' });
  for (const [style, url] of Object.entries(FONT_URLS)) {
    const bytes = await (await fetch(url)).arrayBuffer();
    page.fonts.add(new FontFace(FONT_FAMILY, bytes, { style, weight: '100 900' }));
  }
}

/** Runs the real editor page in an iframe, in place of the device's WebView. */
export function IframeRichText({ label, editor, onMessage, onTerminate }: RichTextViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const hasStartedRef = useRef(false);
  const [pageGlobals] = useState(() => getPageGlobals(editor));

  useWebViewHandle(editor, {
    postMessage: (data) => iframeRef.current?.contentWindow?.postMessage(data, window.origin),
    injectJavaScript(source) {
      const page = iframeRef.current?.contentDocument;
      if (page) runScript(page, source);
    },
    requestFocus: () => iframeRef.current?.focus(),
  });

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source !== iframeRef.current?.contentWindow) return;
    onMessage(event.data);
    for (const extension of editor.bridgeExtensions ?? [])
      extension.onEditorMessage?.(JSON.parse(event.data), editor);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  function startPage({ contentDocument: page }: HTMLIFrameElement) {
    if (!page) return;
    // A browser reloads an iframe that moves in the DOM, and `pageGlobals` holds the opening text.
    if (hasStartedRef.current) return onTerminate();
    hasStartedRef.current = true;
    runScript(
      page,
      `window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, parent.origin) };
      Object.assign(window, ${JSON.stringify(pageGlobals)});`,
    );
    void addPreviewFont(page);
  }

  return (
    <iframe
      ref={iframeRef}
      title={`${label} editor`}
      srcDoc={editor.customSource}
      onLoad={(event) => startPage(event.currentTarget)}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
