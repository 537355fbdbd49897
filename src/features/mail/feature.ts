import type { Feature } from '../../routes/screens';
import { ComposeMailScreen } from './ComposeMailScreen';
import { MailDraftPurgeJob } from './MailDraftPurgeJob';
import { MailScreen } from './MailScreen';

export const mailFeature: Feature = {
  screens: { Mail: MailScreen },
  sheets: { ComposeMail: ComposeMailScreen },
  appJobs: [MailDraftPurgeJob],
};
