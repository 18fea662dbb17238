import { CompassWarning } from './compass-warning';

test('shows above 15° and hides below 12°', () => {
  const warning = new CompassWarning();
  const shown = [5, 15, 15.1, 13, 12, 11.9, 14].map((deg, index) => warning.next(index * 5, deg));
  expect(shown).toEqual([false, false, true, true, true, false, false]);
});

test('keeps each state for two seconds, however wildly the estimate swings', () => {
  const warning = new CompassWarning();
  const shown = Array.from({ length: 600 }, (_, i) => warning.next(i / 60, i % 2 ? 0 : 40));
  expect(shown.filter((now, index) => now !== shown[index - 1])).toHaveLength(5);
});
