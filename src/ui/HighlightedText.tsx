import { highlightMatches, type MatchMode } from '../domain/searchHighlight';
import { Text } from './Text';
import type { TextVariant } from './theme/theme';

interface HighlightedTextProps {
  text: string;
  /** The result of `tokenizeQuery`. */
  tokens: string[];
  mode?: MatchMode;
  /** The variant of the enclosing `Text`. */
  variant: TextVariant;
}

/** `text` with its matches in the accent color. It must be inside a `Text`. */
export function HighlightedText({ text, tokens, mode, variant }: HighlightedTextProps) {
  return highlightMatches(text, tokens, mode).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} variant={variant} color="accent" weight="semibold">
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}
