import { describeLastBackup } from '@/lib/backup/labels';
import { TEST_TIME } from '@/test/support/factories';

test.each([
  ['2027-01-13T00:00', 'Last saved today'],
  ['2027-01-12T23:59', 'Last saved yesterday'],
  ['2027-01-10T18:00', 'Last saved 3 days ago'],
])('counts calendar days since a backup at %s', (localTime, expectedLabel) => {
  expect(describeLastBackup(new Date(localTime).getTime(), TEST_TIME)).toBe(expectedLabel);
});
