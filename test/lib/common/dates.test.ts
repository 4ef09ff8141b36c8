import { formatRelativeDate } from '@/lib/common/dates';
import { TEST_TIME } from '@/test/support/factories';

test.each([
  ['2027-01-13T00:01', 'Today'],
  ['2027-01-12T23:59', 'Yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-19T12:00', '19 Dec 2026'],
])('formats %s as %s', (dateTime, expected) => {
  expect(formatRelativeDate(new Date(dateTime).getTime(), TEST_TIME)).toBe(expected);
});
