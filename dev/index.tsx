import '../src/ui/theme/configure';
import '@expo/metro-runtime';
import './accessibilityInfo';
import './preview.css';
import './refreshInitialTheme';
import { registerRootComponent } from 'expo';
import { App } from '../src/app/App';
import type { Store } from '../src/data/store';
import { PreviewDialogHost } from './controls/PreviewDialogHost';
import { createPreviewServices } from './services/services';
import { createTestHooks } from './testHooks';

const services = createPreviewServices();

function exposeTestHooks(store: Store) {
  Object.assign(window, { preview: createTestHooks(services, store) });
}

registerRootComponent(() => (
  <>
    <App services={services} onStoreOpen={exposeTestHooks} />
    <PreviewDialogHost queue={services.dialogs} />
  </>
));
