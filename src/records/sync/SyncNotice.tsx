import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { showWriteError } from '../useRunCommand';
import { describeSyncStatus } from './describeSyncStatus';
import { useSyncController, useSyncStatus } from './SyncContext';
import { getSyncNotice, type UploadQuestion } from './syncNotices';

/** Says why sync is off and what to do about it. It renders nothing while sync works. */
export function SyncNotice() {
  const { dialogs, linking } = useServices();
  const controller = useSyncController();
  const status = useSyncStatus();
  const notice = getSyncNotice(status);
  if (!notice) return null;
  const { title, message, question, opensSettings } = notice;

  async function askQuestion({ approveLabel, ...texts }: UploadQuestion) {
    const answer = await dialogs.showAlert({
      ...texts,
      actions: [
        { value: 'approve', label: approveLabel },
        { value: 'decline', label: 'Keep on this device only' },
      ],
    });
    try {
      if (answer === 'approve') await controller.approveUpload();
      if (answer === 'decline') await controller.declineUpload();
    } catch (error) {
      await showWriteError(dialogs, error);
    }
  }

  function getAction() {
    if (question) return { label: 'Choose what to do', onPress: () => void askQuestion(question) };
    if (!opensSettings) return undefined;
    return { label: 'Open Settings', onPress: () => void linking.openSettings() };
  }

  const { glyph } = describeSyncStatus({ ...status, isSyncing: false });
  return <Banner glyph={glyph} hue="amber" title={title} message={message} action={getAction()} />;
}
