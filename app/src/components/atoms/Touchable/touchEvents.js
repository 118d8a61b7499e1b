/** Props for a view that tell of every finger landing inside it. */
export const watchTouches = ({ onTouch }) => ({
  onTouchStart: ({ nativeEvent: { pageX, pageY, timestamp } }) =>
    onTouch({ x: pageX, y: pageY, at: timestamp }),
});

/** When the finger lifted, or null for a press by keyboard or screen reader, which has no place. */
export const tapTimeOf = (event) =>
  event?.nativeEvent?.pageX === undefined ? null : event.nativeEvent.timestamp;
