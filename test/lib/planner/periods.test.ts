import { createNextPeriod, validatePeriod } from '@/lib/planner/periods';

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
