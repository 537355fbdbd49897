import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  StrikeBridge,
  TaskListBridge,
  UnderlineBridge,
  type BridgeExtension,
} from '@10play/tentap-editor';

/** Returns the editor's features: those whose HTML `sanitizeHtml` keeps, so no images or colors. */
export function createBridgeExtensions(placeholder: string): BridgeExtension[] {
  return [
    CoreBridge,
    HistoryBridge,
    HardBreakBridge,
    HeadingBridge,
    BoldBridge,
    ItalicBridge,
    UnderlineBridge,
    StrikeBridge,
    CodeBridge,
    BlockquoteBridge,
    LinkBridge.configureExtension({ defaultProtocol: 'https' }),
    ListItemBridge,
    BulletListBridge,
    OrderedListBridge,
    // The default styles of these two have fixed colors. `EDITOR_CSS` replaces them.
    TaskListBridge.configureCSS(''),
    PlaceholderBridge.configureExtension({ placeholder }).configureCSS(''),
  ];
}
