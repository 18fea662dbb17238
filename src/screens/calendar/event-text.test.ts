import { eventsInMonth } from '@/astro/events/month';

import { eventDetail } from './event-text';

test.each([
  [29, '31 Aug 2027, 23:59 UTC'],
  [31, '1 Sep 2027, 00:00 UTC'],
])('an event at 23:59:%i is listed as %s', (second, moment) => {
  const phase = eventsInMonth(2027, 8, null, 'utc').find(({ kind }) => kind === 'phase')!;
  const event = { ...phase, utcMs: Date.UTC(2027, 7, 31, 23, 59, second) };
  expect(eventDetail(event, false, 'utc').split('\n')[0]).toBe(moment);
});
