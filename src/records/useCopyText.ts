import { useServices } from '../services/ServicesContext';
import { showToast } from '../ui/Toast';

/** Returns a function that copies `text` and confirms it with "`label` copied". */
export function useCopyText() {
  const { clipboard } = useServices();
  return async (label: string, text: string) => {
    await clipboard.copyText(text);
    showToast({ message: `${label} copied` });
  };
}
