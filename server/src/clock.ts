/** The only source of the time. SQL gets it as a parameter and never calls now(). */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Follows the system until it is held at an instant. */
export function createHoldableClock() {
  let held: Date | undefined;
  return {
    now: () => held ?? systemClock.now(),
    hold(instant: Date) {
      held = instant;
    },
  };
}

export const later = (instant: Date, ms: number) => new Date(instant.getTime() + ms);
