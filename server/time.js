/** The ISO text of `ms` after the clock's present, or before it when negative. */
export const fromNow = ({ clock }, ms) => new Date(clock().getTime() + ms).toISOString();
