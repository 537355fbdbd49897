import { useEffect, useState } from 'react';
import { getFormDrafts } from '../data/formDrafts';
import { useDatabaseId } from '../data/hooks/contexts';
import { RECORD_SCREENS } from '../routes/entityRoutes';
import { useNavigator } from '../routes/NavigatorContext';
import { useServices } from '../services/ServicesContext';
import { FEATURES } from './features';
import { PendingLinkJob } from './LinkProvider';

/** Reopens the forms that had unsaved changes when the app was killed or the database was left. */
function FormDraftJob() {
  const { keyValueStore } = useServices();
  const databaseId = useDatabaseId();
  const { openScreen } = useNavigator();
  useEffect(() => {
    for (const draft of getFormDrafts(keyValueStore)) {
      if (draft.databaseId === databaseId)
        openScreen(RECORD_SCREENS[draft.entityType].form, {
          draftId: draft.recordId,
          initialValues: draft.initialValues,
        });
    }
  }, [keyValueStore, databaseId, openScreen]);
  return null;
}

const JOBS = [
  PendingLinkJob,
  FormDraftJob,
  ...FEATURES.flatMap((feature) => feature.databaseJobs ?? []),
];

/** Mounts the jobs one render after the navigators, so that a job can navigate at once. */
export function DatabaseJobs() {
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsNavigationReady(true));
    return () => clearTimeout(timer);
  }, []);
  return isNavigationReady && JOBS.map((Job, index) => <Job key={index} />);
}
