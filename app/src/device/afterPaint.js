const waiting = new WeakSet();

/** Runs `task` once the next frame has been drawn, and only once however often it is asked for until then. */
export const afterPaint = (task) => {
  if (waiting.has(task)) return;
  waiting.add(task);
  requestAnimationFrame(() =>
    setTimeout(() => {
      waiting.delete(task);
      task();
    }),
  );
};
