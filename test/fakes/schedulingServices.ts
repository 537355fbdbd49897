import type { SchedulingServices } from '../../src/services/schedulingServices';
import type { FakeCoreServices } from './coreServices';

export function createFakeSchedulingServices(_core: FakeCoreServices) {
  return {} satisfies SchedulingServices;
}
