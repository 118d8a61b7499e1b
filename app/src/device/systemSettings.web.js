// A page cannot open the browser's settings, so screens describe the way there instead.
export const canOpenSettings = false;

export const openSettings = async () => {};
