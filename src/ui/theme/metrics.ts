/** The screen margin, and the padding inside a card. */
export const MARGIN = 16;
export const CARD_RADIUS = 20;
export const TOUCH_TARGET = 44;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
/** From this window width, a sidebar replaces the tab bar. */
export const SIDEBAR_BREAKPOINT = 768;
/** From this window width, a list and its detail fit beside the sidebar. */
export const SPLIT_BREAKPOINT = 1000;
