export const waiting = {
  hint: 'Across your projects, longest first',
  empty: 'Nothing is waiting',
  emptyHint: 'Inspections, rework and issues show here until they are dealt with.',
  on: {
    team: 'On the team',
    customer: 'On the homeowner',
  },
  for: {
    inspection: 'To inspect',
    rework: 'To rework',
    answer: 'To acknowledge',
    fix: 'To resolve',
    closing: 'To close',
  },
  days: {
    one: '1 day',
    other: '%{count} days',
  },
  today: 'Today',
};
