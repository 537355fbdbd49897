/** Joins the non-empty `parts` into an accessibility label that reads as one phrase. */
export function joinLabelParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
