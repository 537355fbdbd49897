export function NeedsAttentionSection() {
  return null;
}
