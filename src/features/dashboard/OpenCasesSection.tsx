export function OpenCasesSection() {
  return null;
}
