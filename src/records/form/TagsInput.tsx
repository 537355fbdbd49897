export function TagsInput(_props: { path: string; label: string }) {
  return null;
}
