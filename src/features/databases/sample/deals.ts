import type { Stage } from '../../../domain/entities/opportunity';
import type { CustomerKey, Customers } from './customers';
import type { SampleBuilder } from './sampleBuilder';

/** Name, customer, amount, stage and close date as a day offset. */
const OPPORTUNITIES: [string, CustomerKey, string, Stage, number][] = [
  ['Workshop refit', 'maya', '38000', 'proposal', 17],
  ['Fleet service renewal', 'jonas', '21000', 'proposal', 31],
  ['Lab benches', 'wei', '12000', 'proposal', 50],
  ['Pump station upgrade', 'priya', '27500', 'qualified', 45],
  ['Dust extraction', 'chloe', '14000', 'qualified', -3],
  ['Clean room tooling', 'deniz', '17000', 'qualified', 74],
  ['Second shop fit-out', 'tomas', '18500', 'prospect', 90],
  ['Classroom workbenches', 'fiona', '9500', 'prospect', 105],
  ['Dock crane inspection', 'soren', '14000', 'prospect', 62],
  ['Annual calibration', 'nora', '8400', 'won', -6],
  ['Compressor replacement', 'ines', '16200', 'won', -38],
  ['Flow meters', 'kofi', '11800', 'won', -67],
  ['Spray booth', 'hugo', '23500', 'won', -101],
  ['Fume hoods', 'elena', '19000', 'lost', -44],
];

/** Adds opportunities and returns their ids by name. */
export function addOpportunities(
  { addRecord, getDate, getInstant, currency }: SampleBuilder,
  customers: Customers,
): Map<string, string> {
  return new Map(
    OPPORTUNITIES.map(([name, customerKey, amount, stage, dayOffset]) => {
      const closedAt = stage === 'won' || stage === 'lost' ? getInstant(dayOffset) : null;
      return [
        name,
        addRecord('opportunity', {
          ...customers[customerKey],
          name,
          amount,
          currency,
          stage,
          closedAt,
          closeDate: getDate(dayOffset),
        }),
      ];
    }),
  );
}

export function addAssetsAndCases(
  { addRecord, getDate, getInstant }: SampleBuilder,
  customers: Customers,
): void {
  const addAsset = (
    name: string,
    serial: string,
    customerKey: CustomerKey,
    warrantyDayOffset: number,
  ) =>
    addRecord('asset', {
      ...customers[customerKey],
      name,
      serial,
      purchaseDate: getDate(warrantyDayOffset - 730),
      warrantyEndDate: getDate(warrantyDayOffset),
    });
  const pump = addAsset('Booster pump P-200', 'BP-20418', 'kofi', 21);
  const lathe = addAsset('CNC lathe L-40', 'NW-88K2041', 'nora', 310);
  const compressor = addAsset('Air compressor AC-9', 'AC9-55107', 'soren', 690);
  const saw = addAsset('Panel saw S-3', 'PS3-00964', 'tomas', -120);

  addRecord('case', {
    ...customers.kofi,
    assetId: pump,
    subject: 'Leak in north bay',
    priority: 'urgent',
    status: 'working',
    openedAt: getInstant(-2),
    description: 'Water is pooling under the pump housing. The seal was replaced in the autumn.',
  });
  addRecord('case', {
    ...customers.nora,
    assetId: lathe,
    subject: 'Spindle vibration at high speed',
    priority: 'high',
    status: 'working',
    openedAt: getInstant(-5),
    description: 'Starts above 3,000 rpm and leaves marks on the finish.',
  });
  addRecord('case', {
    ...customers.soren,
    assetId: compressor,
    subject: 'Compressor trips the breaker',
    priority: 'high',
    openedAt: getInstant(-1),
  });
  addRecord('case', {
    ...customers.erin,
    subject: 'Invoice shows the old address',
    openedAt: getInstant(-3),
  });
  addRecord('case', {
    ...customers.elena,
    subject: 'Training for two new staff',
    openedAt: getInstant(-8),
  });
  addRecord('case', {
    ...customers.sam,
    subject: 'Manual for the older model',
    priority: 'low',
    openedAt: getInstant(-11),
  });
  addRecord('case', {
    ...customers.tomas,
    assetId: saw,
    subject: 'Blade guard sticks',
    status: 'resolved',
    openedAt: getInstant(-24),
    resolvedAt: getInstant(-21),
    resolution: 'Replaced the return spring and cleaned the hinge.',
  });
}
