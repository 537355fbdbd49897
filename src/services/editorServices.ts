import type { RichTextViewComponent } from './richTextView';

export type EditorServices = { RichTextView: RichTextViewComponent };
