export type SchedulingServices = object;
