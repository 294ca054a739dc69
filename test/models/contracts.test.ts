import { findMonthMinutes, listContractMonths } from '@/models/contracts';

const CONTRACT = {
  startAt: '2026-11-16',
  endAt: '2027-02-07',
  monthlyMinutes: 960,
  deliveredMinutes: { '2026-11': 500, '2027-01': 320 },
  proratedMinutes: { '2026-11': 480, '2027-02': 240 },
  syncState: 'synced',
} as const;

it('lists the months up to today, newest first', () => {
  expect(listContractMonths(CONTRACT, '2027-01-31')).toMatchObject([
    { firstDate: '2027-01-01', deliveredMinutes: 320 },
    { firstDate: '2026-12-01', deliveredMinutes: 0 },
    { firstDate: '2026-11-01', deliveredMinutes: 500 },
  ]);
});

it.each([
  ['2026-11-15', 0],
  ['2030-01-01', 4],
])('lists only months of the term on %s', (today, expectedCount) => {
  expect(listContractMonths(CONTRACT, today)).toHaveLength(expectedCount);
});

it.each([
  ['2026-11-20', 480],
  ['2026-12-20', 960],
  ['2027-02-01', 240],
])('owes the prorated minutes, else the monthly ones, in the month of %s', (date, expectedMinutes) => {
  expect(findMonthMinutes(CONTRACT, date)?.owedMinutes).toBe(expectedMinutes);
});

it('has no minutes while an edit is pending', () => {
  expect(findMonthMinutes({ ...CONTRACT, syncState: 'pending' }, '2026-11-20')).toBeNull();
});
