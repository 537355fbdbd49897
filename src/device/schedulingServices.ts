import type { SchedulingServices } from '../services/schedulingServices';

export function createDeviceSchedulingServices(): SchedulingServices {
  return {};
}
