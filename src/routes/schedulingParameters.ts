export type SchedulingParameters = {
  Mail: undefined;
  /**
   * Resumes the draft with `draftId`, or else the latest draft to `contactId`. `address` defaults
   * to the contact's main email.
   */
  ComposeMail: { contactId?: string; address?: string; draftId?: string };
  Calendar: undefined;
  /** Creates an event and a linked task for `contactId`, or an event for `taskId`. */
  Schedule: { contactId?: string; taskId?: string };
  WidgetSettings: undefined;
};
