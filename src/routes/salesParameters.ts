export type SalesParameters = {
  /** `currency` defaults to the device's, or else to the first that an opportunity has. */
  PipelineCharts: { currency?: string } | undefined;
};
