export type SalesParameters = {
  PipelineCharts: undefined;
};
