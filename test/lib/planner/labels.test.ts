import { formatDateRange } from '@/lib/planner/labels';

test.each([
  [['2027-01-26'], '26 January'],
  [['2027-01-11', '2027-01-15'], '11 – 15 January'],
  [['2027-03-29', '2027-04-02'], '29 Mar – 2 Apr'],
  [['2026-12-14', '2026-12-18'], '14 – 18 December 2026'],
  [['2026-12-28', '2027-01-01'], '28 Dec 2026 – 1 Jan 2027'],
])('formats %j as "%s" during 2027', (dates, expectedText) => {
  expect(formatDateRange(dates, '2027-01-13')).toBe(expectedText);
});
