import { moveDueDate } from '@/utils/dates';

it.each([
  ['2027-04-09', '2027-01-09', '2026-11-20', '2027-02-20'],
  ['2027-02-28', '2027-01-31', '2027-01-15', '2027-02-15'],
  ['2029-01-09', '2027-01-09', '2026-06-01', '2028-06-01'],
])('moves the due date %s when its start moves from %s to %s', (dueDate, oldStart, newStart, expectedDate) => {
  expect(moveDueDate(dueDate, oldStart, newStart)).toBe(expectedDate);
});

it('keeps a due date that is not a whole number of months after its start', () => {
  expect(moveDueDate('2027-03-15', '2027-01-09', '2027-01-02')).toBe('2027-03-15');
});
