import type { TimeProvider } from '@sameway/server/ports/TimeProvider';

export type ControllableTime = TimeProvider & {
  /** A negative duration sets the clock back. */
  advance: (durationMs: number) => void;
};

type ControllableTimeOptions = { startAt?: Date; isFrozen?: boolean };

/** Runs at the speed of the system clock unless `isFrozen`. */
export const createControllableTime = ({
  startAt,
  isFrozen = false,
}: ControllableTimeOptions = {}): ControllableTime => {
  const createdAtMs = Date.now();
  let offsetMs = startAt === undefined ? 0 : startAt.getTime() - createdAtMs;

  return {
    getNow: () => new Date((isFrozen ? createdAtMs : Date.now()) + offsetMs),
    advance: (durationMs) => {
      offsetMs += durationMs;
    },
  };
};
