import { useState } from 'react';
import { Card } from '../../src/ui/Card';
import { Group } from '../../src/ui/Section';
import { SwitchRow } from '../../src/ui/SettingRows';
import { FAKE_CALENDARS, type FakeCalendarState } from '../../test/fakes/calendar';
import { SystemSheet } from './SystemSheet';

export interface AccountSettings extends Pick<FakeCalendarState, 'permission' | 'calendars'> {
  hasMailAccount: boolean;
}

/** Stands in for the Settings app's pages on calendars and mail. */
export function PreviewAccountSettings({
  initialSettings,
  onClose,
}: {
  initialSettings: AccountSettings;
  onClose(settings: AccountSettings): void;
}) {
  const [settings, setSettings] = useState(initialSettings);
  const editSettings = (edit: Partial<AccountSettings>) => setSettings({ ...settings, ...edit });
  const hasCalendar = (calendarId: string) =>
    settings.calendars.some(({ id }) => id === calendarId);

  function setCalendarPresence(calendarId: string, isPresent: boolean) {
    editSettings({
      calendars: FAKE_CALENDARS.filter(({ id }) =>
        id === calendarId ? isPresent : hasCalendar(id),
      ),
    });
  }

  return (
    <SystemSheet title="System settings" closeLabel="Done" onClose={() => onClose(settings)}>
      <Group title="Allow Solo CRM to access">
        <Card>
          <SwitchRow
            title="Calendars: Full Access"
            value={settings.permission === 'granted'}
            onChange={(isOn) => editSettings({ permission: isOn ? 'granted' : 'denied' })}
          />
        </Card>
      </Group>
      <Group title="Calendars on this device">
        <Card>
          {FAKE_CALENDARS.map(({ id, title, isWritable }) => (
            <SwitchRow
              key={id}
              title={title}
              subtitle={isWritable ? undefined : 'Read-only'}
              value={hasCalendar(id)}
              onChange={(isOn) => setCalendarPresence(id, isOn)}
            />
          ))}
        </Card>
      </Group>
      <Group title="Mail" footer="Add ?accounts to the preview’s address to open this page.">
        <Card>
          <SwitchRow
            title="Apple Mail account"
            value={settings.hasMailAccount}
            onChange={(hasMailAccount) => editSettings({ hasMailAccount })}
          />
        </Card>
      </Group>
    </SystemSheet>
  );
}
