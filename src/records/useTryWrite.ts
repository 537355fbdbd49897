import { useServices } from '../services/ServicesContext';
import { showWriteError } from './useRunCommand';

/** Returns a function that runs the synchronous `write`, and returns false after showing its error. */
export function useTryWrite(): (write: () => void) => boolean {
  const { dialogs } = useServices();
  return (write) => {
    try {
      write();
      return true;
    } catch (error) {
      void showWriteError(dialogs, error);
      return false;
    }
  };
}
