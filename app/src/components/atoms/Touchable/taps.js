import { createTapJudge } from './doubleTap';
import { tapTimeOf, watchTouches } from './touchEvents';

const judge = createTapJudge();
const views = new Map();

const measureControls = () =>
  new Map(Array.from(views, ([control, view]) => [control, view.getBoundingClientRect()]));

/** Keeps track of where a control is, and returns how to stop. */
export const trackControl = (control, view) => {
  views.set(control, view);
  return () => views.delete(control);
};

export const acceptsPress = (control, event) => {
  const at = tapTimeOf(event);
  return at === null || judge.accepts(control, at);
};

export const touchWatch = watchTouches({
  onTouch: (point) => judge.noteTouch(point, measureControls()),
  isSecondTap: judge.isSecondTap,
});
