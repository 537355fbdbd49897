import type { Feature } from '../../routes/screens';
import { QuickAddScreen } from './QuickAddScreen';

export const quickAddFeature: Feature = { sheets: { QuickAdd: QuickAddScreen } };
