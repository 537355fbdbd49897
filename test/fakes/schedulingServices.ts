import type { SchedulingServices } from '../../src/services/schedulingServices';
import { createFakeCalendar } from './calendar';
import type { FakeCoreServices } from './coreServices';
import { createFakeMailComposer } from './mailComposer';
import { createFakeWidget } from './widget';

export function createFakeSchedulingServices(core: FakeCoreServices) {
  return {
    calendar: createFakeCalendar(core.createId),
    mailComposer: createFakeMailComposer(),
    widget: createFakeWidget(),
  } satisfies SchedulingServices;
}
