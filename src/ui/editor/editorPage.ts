import { editorHtml } from '@10play/tentap-editor';
import { EDITOR_CSS } from './editorCss';

/** The messages that the page script posts, beside tentap's own. */
export type PageMessage =
  | { type: 'page-ready' }
  | { type: 'page-focus' }
  /** `payload` is the HTML after an edit by the user. */
  | { type: 'page-change'; payload: string }
  /** `payload` is the URL of a link that the user tapped while not editing. */
  | { type: 'page-link-press'; payload: string };

interface EditorPageOptions {
  /** The accessibility label of the text. */
  label: string;
  /** A random value. Only the scripts that carry it can run. */
  nonce: string;
  /** The result of `buildThemeCss`. */
  themeCss: string;
}

/**
 * Returns the script that posts each `PageMessage`. It sends the HTML with every edit, because
 * tentap's `onChange` also fires without one, and its `getHTML` never releases a reply.
 */
function buildPageScript(label: string): string {
  const attributes = { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label };
  return `
    const postPageMessage = (type, payload) =>
      window.ReactNativeWebView.postMessage(JSON.stringify({ type, payload }));

    function connectEditor(editor) {
      const attributes = ${JSON.stringify(attributes).replaceAll('<', '\\u003c')};
      editor.setOptions({ editorProps: { attributes, scrollMargin: 24, scrollThreshold: 24 } });
      editor.on('focus', () => postPageMessage('page-focus'));
      editor.on('update', ({ transaction }) => {
        if (transaction.docChanged) postPageMessage('page-change', editor.getHTML());
      });
      document.addEventListener('mousedown', (event) => {
        const link = event.target.closest('a[href]');
        if (!link || event.button !== 0 || editor.isFocused) return;
        event.preventDefault();
        event.stopPropagation();
        postPageMessage('page-link-press', link.getAttribute('href'));
      }, true);
      // The keyboard shrinks the page, which can hide the caret.
      window.addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
      if (editor.isInitialized) postPageMessage('page-ready');
      else editor.on('create', () => postPageMessage('page-ready'));
    }

    new MutationObserver((_mutations, observer) => {
      const editor = document.querySelector('.tiptap')?.editor;
      if (!editor) return;
      observer.disconnect();
      connectEditor(editor);
    }).observe(document, { childList: true, subtree: true });
  `;
}

/** Returns tentap's page with the app's styles, and a CSP under which nothing can be loaded. */
export function buildEditorPage({ label, nonce, themeCss }: EditorPageOptions): string {
  const policy = [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  const head = `<head>
    <meta http-equiv="Content-Security-Policy" content="${policy}">
    <meta http-equiv="x-dns-prefetch-control" content="off">
    <style>${themeCss}${EDITOR_CSS}</style>
    <script nonce="${nonce}">${buildPageScript(label)}</script>`;
  return editorHtml
    .replace('<script type="module"', `<script nonce="${nonce}" type="module"`)
    .replace('<head>', () => head);
}
