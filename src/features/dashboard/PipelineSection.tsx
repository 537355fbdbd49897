export function PipelineSection() {
  return null;
}
