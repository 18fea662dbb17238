import { onUncaughtError } from './uncaught-errors';

test('a fatal error goes to the listener, and React Native only logs it', () => {
  const [report, listener] = [jest.fn(), jest.fn()];
  let handler = report;
  Object.assign(globalThis, {
    ErrorUtils: {
      getGlobalHandler: () => handler,
      setGlobalHandler: (next: jest.Mock) => (handler = next),
    },
  });
  onUncaughtError(listener);

  handler('fatal', true);
  handler('harmless', false);
  expect(listener.mock.calls).toEqual([['fatal']]);
  expect(report.mock.calls).toEqual([
    ['fatal', false],
    ['harmless', false],
  ]);
});
