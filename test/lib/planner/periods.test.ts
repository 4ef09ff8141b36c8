import { createNextPeriod, shiftPeriodTimes, validatePeriod } from '@/lib/planner/periods';

const FIRST_PERIOD = { id: 'first', startTime: '08:00', endTime: '09:00' };

function validateSecondPeriod(startTime: string, endTime: string) {
  const period = { id: 'second', startTime, endTime };
  return validatePeriod(period, [FIRST_PERIOD, period]);
}

test('accepts a period that starts as another ends', () => {
  expect(validateSecondPeriod('09:00', '09:40')).toBeNull();
});

test.each([
  ['08:59', '09:40'],
  ['08:10', '08:20'],
  ['08:00', '09:00'],
])('reports %s to %s as an overlap', (startTime, endTime) => {
  expect(validateSecondPeriod(startTime, endTime)).toEqual({
    startTime: 'Overlaps period 1, which ends at 9:00.',
  });
});

test('reports a period without a duration on its end', () => {
  expect(validateSecondPeriod('10:00', '10:00')).toEqual({
    endTime: 'The end must be after the start.',
  });
});

test('ends an added period before midnight', () => {
  expect(
    createNextPeriod('next', { id: 'last', startTime: '22:30', endTime: '23:30' }).endTime,
  ).toBe('23:59');
});

describe('shiftPeriodTimes', () => {
  const secondPeriod = { id: 'second', startTime: '09:20', endTime: '10:00' };
  const periods = [FIRST_PERIOD, secondPeriod];

  test('keeps the later breaks and durations when an end changes', () => {
    expect(
      shiftPeriodTimes(periods, { period: FIRST_PERIOD, field: 'endTime', time: '08:40' }),
    ).toMatchObject([
      { startTime: '08:00', endTime: '08:40' },
      { startTime: '09:00', endTime: '09:40' },
    ]);
  });

  test('leaves earlier periods unchanged when a start changes', () => {
    expect(
      shiftPeriodTimes(periods, { period: secondPeriod, field: 'startTime', time: '09:30' }),
    ).toMatchObject([FIRST_PERIOD, { startTime: '09:30', endTime: '10:10' }]);
  });

  test('stops before midnight', () => {
    expect(
      shiftPeriodTimes(periods, { period: secondPeriod, field: 'startTime', time: '23:30' }),
    ).toMatchObject([FIRST_PERIOD, { endTime: '23:59' }]);
  });
});
