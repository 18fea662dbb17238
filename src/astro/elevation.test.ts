import { formatElevation } from './elevation';

test('a place below sea level has a true minus sign', () => {
  expect(formatElevation(-430, 'm')).toBe('−430\u00a0m');
  expect(formatElevation(-430, 'ft')).toBe('−1411\u00a0ft');
});
