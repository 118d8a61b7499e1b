import { followingLanguage } from '@/hooks/language';

/** A Screen's `getComponent`, which runs the screen's code only when it first opens. Make it once. */
export const lazyScreen = (load) => {
  let screen;
  return () => (screen ??= followingLanguage(load().default));
};
