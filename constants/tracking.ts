/** A ping is due after this interval or after `PING_DISTANCE_M`, whichever comes first. */
export const PING_INTERVAL_MS = 2 * 60_000;
export const PING_DISTANCE_M = 100;
export const MAX_PING_ACCURACY_M = 200;
/** The limit of `POST /pings`. */
export const MAX_PING_BATCH_SIZE = 500;

export const SAMPLE_INTERVAL_MS = 15_000;
export const POSITION_TIMEOUT_MS = 10_000;
export const MAX_LAST_KNOWN_POSITION_AGE_MS = 2 * 60_000;
/** Check-out waits this long for a fix, and is then recorded without one. */
export const CHECK_OUT_POSITION_TIMEOUT_MS = 3_000;
/** With no ping for this long, Today reports a weak signal. */
export const WEAK_SIGNAL_AFTER_MS = 3 * 60_000;
/** The company's wall-clock time at which tracking stops without a check-out. */
export const DAY_END_TIME = "23:59";
