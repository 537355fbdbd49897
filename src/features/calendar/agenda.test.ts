import { buildAgenda, listAgendaItems } from './agenda';

const getInstant = (day, hours) => new Date(2027, 0, day, hours).toISOString();
const buildEvent = (title, start, end) => ({ id: title, title, start, end });
const listBusyDates = (events) =>
  buildAgenda(events, '2027-01-12')
    .filter(({ items }) => items.length > 0)
    .map(({ date }) => date);

test('the agenda ends on the 14th day', () => {
  expect(listBusyDates([buildEvent('Trip', '2027-01-25', '2027-01-27')])).toEqual(['2027-01-25']);
});

test('an event that ends at midnight is not on the next day', () => {
  const event = buildEvent('Dinner', getInstant(13, 20), getInstant(14, 0));

  expect(listBusyDates([event])).toEqual(['2027-01-13']);
});

test('an event without length at midnight is on its day', () => {
  const event = buildEvent('Deadline', getInstant(14, 0), getInstant(14, 0));

  expect(listBusyDates([event])).toEqual(['2027-01-14']);
});

test('an event that began before today counts its days from its start', () => {
  const event = buildEvent('Trip', getInstant(10, 8), getInstant(12, 17));

  expect(listAgendaItems([event], '2027-01-12')).toMatchObject([
    { dayNumber: 3, dayCount: 3, startsAt: null, endsAt: event.end },
  ]);
});

test('all-day events come before timed ones, which are in time order', () => {
  const events = [
    buildEvent('Dinner', getInstant(12, 19), getInstant(12, 20)),
    buildEvent('Breakfast', getInstant(12, 7), getInstant(12, 8)),
    buildEvent('Holiday', '2027-01-12', '2027-01-12'),
  ];

  const titles = listAgendaItems(events, '2027-01-12').map(({ event }) => event.title);

  expect(titles).toEqual(['Holiday', 'Breakfast', 'Dinner']);
});
