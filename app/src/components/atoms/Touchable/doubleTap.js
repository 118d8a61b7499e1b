const WINDOW_MS = 400;
// A thumb does not land twice on the same point: this is about half its width.
const SPOT_DP = 32;

const isOnSameSpot = (first, second) =>
  second.at - first.at < WINDOW_MS && Math.hypot(second.x - first.x, second.y - first.y) <= SPOT_DP;

const holds = (frame, { x, y }) =>
  x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;

const hasCome = (control, first, second) => {
  if (control === first.pressed) return false;
  const [before, now] = [first.frames.get(control), second.frames.get(control)];
  if (!before || !now || Math.hypot(now.x - before.x, now.y - before.y) >= 1) return true;
  // Something else took the first tap at this very place, so the control was covered then.
  return Boolean(first.pressed) && holds(before, first);
};

/**
 * A double tap is one step: a control that has just appeared or moved under the finger ignores a second tap on
 * that spot within 400 ms. The same control again, a neighbour that stood still and any other spot all count.
 */
export const createTapJudge = () => {
  let touch = null;
  let first = null;

  return {
    /** A finger lands at `{ x, y, at }`. `frames` maps each control to where it is now. */
    noteTouch(point, frames) {
      const counted = touch?.isIgnored ? first : touch;
      first = counted && isOnSameSpot(counted, point) ? counted : null;
      touch = { ...point, frames };
    },

    /** Whether the finger has just pressed something on this spot, and is not now on a neighbour of it. */
    isSecondTap: () =>
      Boolean(first?.pressed) &&
      !Array.from(touch.frames).some(
        ([control, frame]) =>
          control !== first.pressed && holds(frame, touch) && !hasCome(control, first, touch),
      ),

    /** Whether `control` should act on the finger that lifts from it at time `at`. */
    accepts(control, at) {
      // A press with no touch of its own comes from assistive technology.
      if (!touch || touch.pressed || touch.isIgnored) return true;
      const isIgnored = Boolean(first) && hasCome(control, first, touch);
      touch = isIgnored ? { ...touch, isIgnored } : { ...touch, pressed: control, at };
      return !isIgnored;
    },
  };
};
