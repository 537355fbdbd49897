import { useEditorBridge } from '@10play/tentap-editor';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebViewRichText } from './WebViewRichText';

// tentap calls `postMessage` on mount, which the shared WebView mock lacks.
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: jest.fn() }), []);
    return createElement('WebView', props);
  }
  return { WebView };
});

function Editor({ onMessage, onChange }) {
  const editor = useEditorBridge({ onChange });
  return (
    <WebViewRichText label="Text" editor={editor} onMessage={onMessage} onTerminate={jest.fn()} />
  );
}

async function renderWebView(props = {}) {
  await render(<Editor {...props} />);
  return screen.container.queryAll((element) => element.type === 'WebView')[0];
}

test.each([
  ['about:blank', true],
  ['https://example.com', false],
  ['tel:+14155550132', false],
])('navigation to %s is allowed: %p', async (url, expectedResult) => {
  const webView = await renderWebView();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});

test('a page message reaches both onMessage and the editor bridge', async () => {
  const [onMessage, onChange] = [jest.fn(), jest.fn()];
  const webView = await renderWebView({ onMessage, onChange });
  const data = JSON.stringify({ type: 'content-update' });

  await fireEvent(webView, 'message', { nativeEvent: { data } });

  expect(onMessage).toHaveBeenCalledWith(data);
  expect(onChange).toHaveBeenCalledTimes(1);
});
