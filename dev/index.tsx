import '../src/ui/theme/configure';
import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { App } from '../src/app/App';
import type { Store } from '../src/data/store';
import { PreviewDialogHost } from './controls/PreviewDialogHost';
import { createPreviewCoreServices } from './services/coreServices';
import { createPreviewEditorServices } from './services/editorServices';
import { createPreviewReminderServices } from './services/reminderServices';
import { createPreviewSchedulingServices } from './services/schedulingServices';
import { createPreviewSyncServices } from './services/syncServices';
import { createPreviewTransferServices } from './services/transferServices';
import { createTestHooks } from './testHooks';

const core = createPreviewCoreServices();
const services = {
  ...core,
  ...createPreviewSyncServices(core),
  ...createPreviewTransferServices(core),
  ...createPreviewEditorServices(core),
  ...createPreviewSchedulingServices(core),
  ...createPreviewReminderServices(core),
};

function exposeTestHooks(store: Store) {
  Object.assign(window, { preview: createTestHooks(services, store) });
}

registerRootComponent(() => (
  <>
    <App services={services} onStoreOpen={exposeTestHooks} />
    <PreviewDialogHost queue={services.dialogs} />
  </>
));
