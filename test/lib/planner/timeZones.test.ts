import { execFileSync } from 'node:child_process';

/** Each week spans a new year, or a daylight-saving change in Los Angeles or Auckland. */
const NEXT_MONDAYS = {
  '2026-12-28': '2027-01-04',
  '2027-03-08': '2027-03-15',
  '2027-03-29': '2027-04-05',
  '2027-09-20': '2027-09-27',
  '2027-11-01': '2027-11-08',
};

describe.each([
  ['Asia/Kolkata', 330],
  ['America/Los_Angeles', -480],
  ['Pacific/Auckland', 780],
])('in %s', (timeZone, utcOffsetMinutes) => {
  let report: Record<string, unknown>;

  // Jest's `process.env` is a copy, so only a child process can change the time zone.
  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', require.resolve('./timeZoneProbe'), ...Object.keys(NEXT_MONDAYS)],
      { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
    );
    report = JSON.parse(output);
  });

  test('runs at the UTC offset of the zone', () => {
    expect(report.utcOffsetMinutes).toBe(utcOffsetMinutes);
  });

  test('names weekday 1 Monday', () => {
    expect(report.mondayName).toBe('Mon');
  });

  test('keeps a lesson on Monday 11 January from midnight to midnight', () => {
    expect(report.lessonsAtStartOfDay).toEqual(['Mon 11 Jan, period 1: planned']);
    expect(report.lessonsAtEndOfDay).toEqual(['Mon 11 Jan, period 1: notMarked']);
  });

  test('keeps a weekly lesson on Monday across daylight-saving changes and a new year', () => {
    expect(report.nextMondays).toEqual(Object.values(NEXT_MONDAYS));
  });
});
