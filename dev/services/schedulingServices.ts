import type { SchedulingServices } from '../../src/services/schedulingServices';
import type { PreviewCoreServices } from './coreServices';

export function createPreviewSchedulingServices(_core: PreviewCoreServices) {
  return {} satisfies SchedulingServices;
}
