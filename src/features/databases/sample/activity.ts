import type { HistoryType } from '../../../domain/entities/history';
import type { CustomerKey, Customers } from './customers';
import type { SampleBuilder } from './sampleBuilder';

/** Day offset, customer, type, subject, body and opportunity name. */
const HISTORY: [number, CustomerKey, HistoryType, string, string, string?][] = [
  [
    -1,
    'jonas',
    'email',
    'Renewal terms sent',
    'Two-year option with a fixed call-out rate.',
    'Fleet service renewal',
  ],
  [-1, 'kofi', 'call', 'Leak reported', 'Shut the valve for now. Use the north gate after 4 pm.'],
  [
    -2,
    'wei',
    'meeting',
    'Bench layout review',
    'Prefers the steel frame. Wants a demo for the team.',
    'Lab benches',
  ],
  [
    -4,
    'maya',
    'call',
    'Pricing call',
    'Wants the service plan as a separate line. Decision by the end of the month.',
    'Workshop refit',
  ],
  [
    -5,
    'priya',
    'call',
    'Upgrade scope',
    'Budget is approved for two of the three stations.',
    'Pump station upgrade',
  ],
  [-7, 'maya', 'email', 'Proposal sent', 'Workshop refit, version 2.', 'Workshop refit'],
  [
    -9,
    'fiona',
    'meeting',
    'School workshop visit',
    'Twelve benches, to be fitted in the summer break.',
    'Classroom workbenches',
  ],
  [-12, 'deniz', 'note', 'Met at the lab expo', 'Planning a clean room for the spring.'],
  [-15, 'erin', 'email', 'Payment terms', 'Agreed on 30 days.'],
  [-21, 'tomas', 'call', 'Saw is running again', 'Happy with the repair. Mentioned a second shop.'],
  [-27, 'maya', 'meeting', 'Site walk-through', 'Measured both bays.', 'Workshop refit'],
  [-33, 'soren', 'meeting', 'Compressor handover', 'Showed the crew the maintenance routine.'],
  [-41, 'maya', 'call', 'First conversation', 'Referred by Nora. The workshop is due for a refit.'],
  [
    -48,
    'chloe',
    'call',
    'Extraction options',
    'Comparing two suppliers. Noise matters most.',
    'Dust extraction',
  ],
];

export function addHistory(
  { addRecord, getInstant }: SampleBuilder,
  customers: Customers,
  opportunityIds: Map<string, string>,
): void {
  HISTORY.forEach(([dayOffset, customerKey, type, subject, body, opportunityName = ''], index) => {
    const occurredAt = getInstant(dayOffset, 16 - (index % 7), (index * 10) % 60);
    addRecord('history', {
      ...customers[customerKey],
      type,
      subject,
      body,
      occurredAt,
      opportunityId: opportunityIds.get(opportunityName),
    });
  });
}

export function addTasks(
  { addRecord, getDate, getInstant }: SampleBuilder,
  customers: Customers,
  opportunityIds: Map<string, string>,
): void {
  const linkDeal = (customerKey: CustomerKey, name: string) => ({
    ...customers[customerKey],
    opportunityId: opportunityIds.get(name),
  });
  addRecord('task', {
    ...linkDeal('maya', 'Workshop refit'),
    title: 'Send revised quote',
    dueAt: getDate(-1),
    priority: 'high',
    notes: 'List the service plan separately.',
  });
  addRecord('task', {
    ...linkDeal('jonas', 'Fleet service renewal'),
    title: 'Call about renewal',
    dueAt: getInstant(0, 11, 30),
  });
  addRecord('task', {
    ...linkDeal('priya', 'Pump station upgrade'),
    title: 'Confirm site visit',
    dueAt: getDate(0),
  });
  addRecord('task', {
    organizationId: customers.wei.organizationId,
    title: 'Order spare filters',
    dueAt: getDate(0),
  });
  addRecord('task', {
    title: 'Send invoices',
    dueAt: getDate(0),
    recurrence: { frequency: 'monthly', anchorDate: getDate(0) },
  });
  addRecord('task', {
    ...linkDeal('deniz', 'Clean room tooling'),
    title: 'Prepare demo',
    dueAt: getInstant(2, 14),
  });
  addRecord('task', {
    ...linkDeal('soren', 'Dock crane inspection'),
    title: 'Check in after delivery',
    dueAt: getDate(9),
  });
  addRecord('task', {
    ...linkDeal('tomas', 'Second shop fit-out'),
    title: 'Ask for the floor plan',
    dueAt: getDate(12),
  });
  addRecord('task', {
    ...linkDeal('fiona', 'Classroom workbenches'),
    title: 'Send the education price list',
    dueAt: getDate(21),
  });
  addRecord('task', { ...customers.hugo, title: 'Ask for a testimonial', priority: 'low' });
  addRecord('task', {
    ...linkDeal('maya', 'Workshop refit'),
    title: 'Draft the proposal',
    dueAt: getDate(-7),
    status: 'done',
    completedAt: getInstant(-7),
  });
}
