import { runInTimeSlices } from '../../src/utils/async';

function* runBusySteps(stepCount, stepDurationMs, onStep) {
  for (let index = 0; index < stepCount; index += 1) {
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + stepDurationMs);
    onStep(`step ${index}`);
    yield;
  }
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, ['step 0', 'step 1', 'step 2']],
  [5, ['step 0', 'step 1', 'timer', 'step 2']],
])('steps of %i ms let a pending timer run only after a full time slice', async (stepDurationMs, expectedEvents) => {
  const events = [];
  jest.spyOn(performance, 'now').mockReturnValue(0);
  const timer = setTimeout(() => events.push('timer'), 0);

  await runInTimeSlices(runBusySteps(3, stepDurationMs, (event) => events.push(event)));
  clearTimeout(timer);

  expect(events).toEqual(expectedEvents);
});
