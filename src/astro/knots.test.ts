import { Knots } from './knots';
import { MS_PER_HOUR } from './time';

test.each([1, -1])('each knot is sampled once while time runs in direction %d', (direction) => {
  const sample = jest.fn((time) => [time.ut]);
  const knots = new Knots(1, 0.5, sample);
  for (let hour = 0; hour <= 24 * 50; hour++) knots.at(direction * hour * MS_PER_HOUR);
  expect(sample).toHaveBeenCalledTimes(54);
});
