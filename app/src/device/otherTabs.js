/** Calls `listener(key, value)` for what another browser tab stores or removes. A phone has only the one app. */
export const onStoredByOtherTab = () => {};
