/** A clock that stands still until a test moves it. */
export const createTestClock = (start) => {
  let nowMs = new Date(start).getTime();
  return Object.assign(() => new Date(nowMs), {
    set: (instant) => {
      nowMs = new Date(instant).getTime();
    },
    advance: (ms) => {
      nowMs += ms;
    },
  });
};
