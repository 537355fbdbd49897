import { useServices } from '../services/ServicesContext';
import { useCopyText } from './useCopyText';

/**
 * Returns a function that opens `url` in another app and resolves with whether it did. If no app
 * handles it, such as a call on an iPad, the function offers to copy `text`.
 */
export function useOpenUrl() {
  const { linking, dialogs } = useServices();
  const copyText = useCopyText();
  return async (url: string, text: string): Promise<boolean> => {
    try {
      return await linking.openUrl(url);
    } catch {
      const choice = await dialogs.showAlert({
        title: 'This device can’t open that',
        message: text,
        actions: [{ value: 'copy', label: 'Copy' }],
      });
      if (choice) await copyText(text, text);
      return false;
    }
  };
}
