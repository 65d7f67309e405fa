import { alertsOf } from '../../../src/domain/alerts';
import { shiftDay } from '../../../src/domain/calendar';

const TODAY = '2027-04-15';
const inDays = (days: number) => shiftDay(TODAY, days);

const alerts = (cylinder: Partial<Parameters<typeof alertsOf>[0]>) =>
  alertsOf(
    {
      status: 'in_use',
      ownership: 'rented',
      rentalDueDate: null,
      dotExpiry: null,
      weightAlert: null,
      hasSharedTag: false,
      ...cylinder,
    },
    TODAY,
  );

test.each([
  [61, []],
  [60, [{ kind: 'dotExpiring', severity: 'warning', daysLeft: 60 }]],
  [0, [{ kind: 'dotExpiring', severity: 'warning', daysLeft: 0 }]],
  [-1, [{ kind: 'dotExpired', severity: 'danger', daysLeft: -1 }]],
])('a DOT expiry in %i days', (days, expected) => {
  expect(alerts({ dotExpiry: inDays(days) })).toEqual(expected);
});

test.each([
  [8, []],
  [7, [{ kind: 'rentalDue', severity: 'warning', daysLeft: 7 }]],
  [0, [{ kind: 'rentalDue', severity: 'warning', daysLeft: 0 }]],
  [-1, [{ kind: 'rentalOverdue', severity: 'danger', daysLeft: -1 }]],
])('a rental due in %i days', (days, expected) => {
  expect(alerts({ rentalDueDate: inDays(days) })).toEqual(expected);
});

test.each([
  ['empty', ['dotExpired', 'rentalOverdue']],
  ['at_reclaim', ['rentalOverdue']],
  ['returned', []],
  ['retired', []],
] as const)('a late, expired cylinder that is %s raises %j', (status, kinds) => {
  const raised = alerts({ status, dotExpiry: inDays(-1), rentalDueDate: inDays(-9) });
  expect(raised.map(alert => alert.kind)).toEqual(kinds);
});

test('an owned cylinder is never due', () => {
  expect(alerts({ ownership: 'owned', rentalDueDate: inDays(-1) })).toEqual([]);
});

test('the worst alert comes first', () => {
  const raised = alerts({
    dotExpiry: inDays(1),
    rentalDueDate: inDays(-1),
    hasSharedTag: true,
    weightAlert: 'overfilled',
  });
  expect(raised.map(alert => alert.kind)).toEqual([
    'overfilled',
    'rentalOverdue',
    'sharedTag',
    'dotExpiring',
  ]);
});
