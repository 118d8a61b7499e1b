import { DAY_MS, HOUR_MS } from './dates.js';

const TOLERANCE_MS = HOUR_MS;
const LONGEST_USUAL_PAUSE_MS = 2 * DAY_MS;

const msBetween = (from, to) => Date.parse(to) - Date.parse(from);

export const clocksAgree = (serverTime, phoneTime) =>
  Math.abs(msBetween(serverTime, phoneTime)) <= TOLERANCE_MS;

/** Whether the server's clock went back, or far ahead, since a phone last agreed with it. */
export const hasClockJumped = (serverTime, agreedAt) => {
  const elapsedMs = msBetween(agreedAt, serverTime);
  return elapsedMs < -TOLERANCE_MS || elapsedMs > LONGEST_USUAL_PAUSE_MS;
};
