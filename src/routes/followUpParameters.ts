export type FollowUpParameters = {
  QuickAdd: undefined;
  ReminderSettings: undefined;
};
