import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import type { Theme } from '../theme/theme';

/** The distance from the edge of the editor to its text. It lines up with a large title. */
export const EDITOR_MARGIN = 20;

/** Returns the variables that `EDITOR_CSS` reads. A WebView ignores `systemFontScale` by itself. */
export function buildThemeCss({ colors, tints, text }: Theme, systemFontScale: number): string {
  return `:root {
    --text: ${colors.text};
    --secondary-text: ${colors.secondaryText};
    --accent: ${colors.accent};
    --on-accent: ${colors.onAccent};
    --selection: ${tints.accent};
    --fill: ${colors.fill};
    --body-size: ${text.body.fontSize * systemFontScale}px;
    --heading-size: ${text.section.fontSize * systemFontScale}px;
  }`;
}

export const EDITOR_CSS = `
  body {
    color: var(--text);
    font: var(--body-size) / 1.45 -apple-system, system-ui, sans-serif;
    -webkit-text-size-adjust: none;
    -webkit-tap-highlight-color: transparent;
  }
  .tiptap {
    box-sizing: border-box;
    padding: 10px max(${EDITOR_MARGIN}px, 50% - ${MAX_CONTENT_WIDTH / 2 - EDITOR_MARGIN}px) 48px;
    caret-color: var(--accent);
    overflow-wrap: anywhere;
  }
  ::selection { color: var(--text); background: var(--selection); }
  .tiptap > :first-child { margin-top: 0; }
  .is-editor-empty:first-child::before {
    content: attr(data-placeholder);
    float: left;
    height: 0;
    color: var(--secondary-text);
    pointer-events: none;
  }
  p, ul, ol, blockquote { margin: 0 0 0.6em; }
  li p, li ul, li ol { margin-bottom: 0.3em; }
  ul, ol { padding-left: 1.6em; }
  li::marker { color: var(--secondary-text); }
  h1, h2, h3, h4, h5, h6 { margin: 1em 0 0.35em; font-size: 1em; font-weight: 600; line-height: 1.25; }
  h1 { font-size: calc(var(--heading-size) * 1.2); font-weight: 700; }
  h2 { font-size: var(--heading-size); }
  strong { font-weight: 650; }
  a { color: var(--accent); text-underline-offset: 0.15em; cursor: pointer; }
  blockquote { padding-left: 0.8em; border-left: 3px solid var(--accent); color: var(--secondary-text); }
  code { padding: 0.1em 0.3em; border-radius: 0.3em; background: var(--fill); font: 0.9em ui-monospace, monospace; }

  ul[data-type='taskList'] { padding: 0; list-style: none; }
  ul[data-type='taskList'] > li { display: flex; }
  ul[data-type='taskList'] > li > div { flex: 1; min-width: 0; }
  ul[data-type='taskList'] > li > div > p { margin-bottom: 0.6em; }
  ul[data-type='taskList'] > li > label {
    padding: 0.075em 0.65em 0 ${EDITOR_MARGIN}px;
    margin-left: -${EDITOR_MARGIN}px;
    line-height: 0;
    cursor: pointer;
    -webkit-user-select: none;
  }
  li[data-checked='true'] > div > p { color: var(--secondary-text); }
  input[type='checkbox'] {
    appearance: none;
    position: relative;
    width: 1.3em;
    height: 1.3em;
    margin: 0;
    border: 1.5px solid var(--secondary-text);
    border-radius: 50%;
    font: inherit;
    cursor: pointer;
  }
  input[type='checkbox']:checked { border-color: var(--accent); background: var(--accent); }
  input[type='checkbox']:checked::after {
    content: '';
    position: absolute;
    top: 46%;
    left: 50%;
    width: 0.25em;
    height: 0.52em;
    border: solid var(--on-accent);
    border-width: 0 0.12em 0.12em 0;
    transform: translate(-50%, -50%) rotate(45deg);
  }
`;
