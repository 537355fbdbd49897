import type { EditorBridge } from '@10play/tentap-editor';
import type { ComponentType } from 'react';

export interface RichTextViewProps {
  /** The accessibility label of the text. */
  label: string;
  /** The view loads `editor.customSource`, and passes the page's messages to `editor`. */
  editor: EditorBridge;
  /** Also receives each JSON message that the page posts. */
  onMessage(data: string): void;
  /** Called when the system has killed the page's process, which leaves the view blank. */
  onTerminate(): void;
}

/** Hosts the editor page. It never navigates away from that page. */
export type RichTextViewComponent = ComponentType<RichTextViewProps>;
