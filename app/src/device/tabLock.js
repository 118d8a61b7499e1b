/** Runs `task` while no other browser tab runs one under that name. A phone has only the one app. */
export const withTabLock = (_name, task) => task();
