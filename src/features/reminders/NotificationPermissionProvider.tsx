import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { NotificationPermissionContext } from '../../records/useReminderPermission';
import type { NotificationPermission } from '../../services/notifications';
import { useLifecycleEvent, useServices } from '../../services/ServicesContext';

/** Reads the permission again on foreground, since the user can change it in the Settings app. */
export function NotificationPermissionProvider({ children }: { children: ReactNode }) {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => void notifications.getPermission().then(setPermission), [notifications]);
  useLifecycleEvent('foreground', () => void notifications.getPermission().then(setPermission));

  const value = useMemo(
    () => ({
      permission,
      requestPermission: () => notifications.requestPermission().then(setPermission),
    }),
    [notifications, permission],
  );
  return <NotificationPermissionContext value={value}>{children}</NotificationPermissionContext>;
}
