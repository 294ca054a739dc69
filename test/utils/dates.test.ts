import { moveDueDate } from '@/utils/dates';
import { formatDate } from '@/utils/format';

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

it.each([
  [undefined, '9\u00a0Jan\u00a02027'],
  ['D MMMM YYYY, HH:mm', '9\u00a0January\u00a02027, 09:35'],
  ['dddd D MMMM', 'Saturday 9\u00a0January'],
  ['MMMM YYYY', 'January 2027'],
  ['DD.MM.YYYY HH:mm', '09.01.2027 09:35'],
])('puts no-break spaces only between a day, its month and its year in pattern %s', (pattern, expectedText) => {
  expect(formatDate('2027-01-09T09:35', pattern)).toBe(expectedText);
});
