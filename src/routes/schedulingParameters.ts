export type SchedulingParameters = {
  Mail: undefined;
  /** `address` defaults to the contact's main email. */
  ComposeMail: { contactId?: string; address?: string };
  Calendar: undefined;
  /** Creates an event and a linked task for `contactId`, or an event for `taskId`. */
  Schedule: { contactId?: string; taskId?: string };
  WidgetSettings: undefined;
};
