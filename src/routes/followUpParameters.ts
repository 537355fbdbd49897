import type { AttentionReason } from '../data/attention';

export type FollowUpParameters = {
  QuickAdd: undefined;
  ReminderSettings: undefined;
  NeedsAttention: { reason?: AttentionReason } | undefined;
};
