import { NOW } from '../fakes/feeds';

/** Starts each test of the file at NOW, with fake timers. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());
}

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export const shiftClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);
